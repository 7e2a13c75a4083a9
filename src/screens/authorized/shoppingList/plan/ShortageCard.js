import { useTranslation } from 'react-i18next';
import IconTile from '../../../../components/icons/IconTile';
import Card from '../../../../components/view/Card';
import Divider from '../../../../components/view/Divider';
import ListRow from '../../../../components/view/ListRow';
import ProductRow from '../../../../components/view/ProductRow';
import Typography from '../../../../components/view/Typography';
import FollowShortagesButton from './FollowShortagesButton';

const ShortageRow = ({ shortage }) => {
  const { t } = useTranslation();
  const {
    product,
    listed_qty: listed,
    planned_qty: planned,
    short_dated_qty: shortDatedQty,
  } = shortage;
  const reasons = [
    planned > 0 && t('shoppingList.plan.shortage.partial', { listed, planned }),
    planned === 0 &&
      shortDatedQty === 0 &&
      t('shoppingList.plan.shortage.none'),
    shortDatedQty > 0 &&
      t('shoppingList.plan.shortage.shortDated', { count: shortDatedQty }),
  ];
  return (
    <ProductRow
      product={product}
      subtitle={reasons.filter(Boolean).join('\n')}
    />
  );
};

/** The products that the market lacks, wholly or partly. */
const ShortageCard = ({ shortages }) => {
  const { t } = useTranslation();
  const count = shortages.length;
  const hasPartialLine = shortages.some(shortage => shortage.planned_qty > 0);

  return (
    <Card gap="sm" padding="md">
      <ListRow
        title={
          hasPartialLine
            ? t('shoppingList.plan.shortage.partialTitle', { count })
            : t('shoppingList.plan.shortage.title', { count })
        }
        leading={<IconTile name="bell-plus-outline" size={40} />}
        trailing={
          <FollowShortagesButton
            products={shortages.map(shortage => shortage.product)}
          />
        }
      />
      <Divider />
      {shortages.map(shortage => (
        <ShortageRow key={shortage.product.id} shortage={shortage} />
      ))}
      <Typography variant="caption" color="foregroundMuted">
        {t('shoppingList.plan.shortage.staysListed')}
      </Typography>
    </Card>
  );
};

export default ShortageCard;
