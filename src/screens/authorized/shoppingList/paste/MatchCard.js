import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../../components/icons/Icon';
import ProductPickerSheet from '../../../../components/modals/ProductPickerSheet';
import Card from '../../../../components/view/Card';
import Column from '../../../../components/view/Column';
import LinkButton from '../../../../components/view/LinkButton';
import ProductRow from '../../../../components/view/ProductRow';
import Row from '../../../../components/view/Row';
import StatusChip from '../../../../components/view/StatusChip';
import Typography from '../../../../components/view/Typography';
import ProductQuantity from '../ProductQuantity';

const STATUS_TONES = {
  matched: 'success',
  uncertain: 'warning',
  invalid_qty: 'warning',
  not_found: 'error',
  invalid_barcode: 'error',
  restricted: 'error',
  skipped: 'neutral',
};

const getStatus = ({ match, product, isSkipped }) => {
  if (product) {
    return 'matched';
  }
  if (isSkipped) {
    return 'skipped';
  }
  return match.status;
};

/** One pasted line. `onChange` receives the fields of `row` that the buyer changed. */
const MatchCard = ({ row, onChange }) => {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const { match, product, qty } = row;
  const status = getStatus(row);
  const needsChoice = STATUS_TONES[status] === 'warning';

  const selectProduct = selected =>
    onChange({ product: selected, isSkipped: false });
  const skipLine = () => onChange({ product: null, isSkipped: true });

  return (
    <Card gap="sm" padding="md">
      <Row>
        <Column fill>
          <Typography
            color="foregroundMuted"
            numberOfLines={2}
          >{`“${match.text}”`}</Typography>
        </Column>
        <StatusChip
          tone={STATUS_TONES[status]}
          label={t(`shoppingList.review.status.${status}`)}
        />
      </Row>
      {product && (
        <ProductQuantity
          product={product}
          qty={qty}
          onChange={nextQty => onChange({ qty: nextQty })}
          onRemove={skipLine}
        />
      )}
      {needsChoice &&
        match.candidates.map(candidate => (
          <ProductRow
            key={candidate.id}
            product={candidate}
            subtitle={t('shoppingList.units', { count: qty })}
            trailing={
              <Icon name="circle-outline" size={22} color="foregroundMuted" />
            }
            onPress={() => selectProduct(candidate)}
          />
        ))}
      {!product && (
        <Row justify="space-between" wrap>
          <LinkButton
            icon="magnify"
            label={t('shoppingList.review.search')}
            onPress={() => setIsSearching(true)}
          />
          {needsChoice && (
            <LinkButton
              color="foregroundMuted"
              label={t('shoppingList.review.skip')}
              onPress={skipLine}
            />
          )}
        </Row>
      )}
      {isSearching && (
        <ProductPickerSheet
          defaultText={match.description}
          onSelect={selectProduct}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Card>
  );
};

export default MatchCard;
