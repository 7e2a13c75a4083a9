import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeListingPrices } from '../../../../api/listings';
import TextField from '../../../../components/form/TextField';
import ToggleRow from '../../../../components/form/ToggleRow';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';
import FilterChip from '../../../../components/view/FilterChip';
import Row from '../../../../components/view/Row';
import useFormatters from '../../../../hooks/useFormatters';
import { parseInteger } from '../../../../utils/fieldSchemas';
import { createIdempotencyKey } from '../../../../utils/text';

const DIRECTIONS = {
  decrease: { sign: -1, maxPercent: 90, icon: 'arrow-down' },
  increase: { sign: 1, maxPercent: 100, icon: 'arrow-up' },
};
const EXAMPLE_PRICE_KURUS = 10000;

const PriceChangeSheet = ({ offerIds, onResult, onClose }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const mutation = useChangeListingPrices();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const [direction, setDirection] = useState('decrease');
  const [percentText, setPercentText] = useState('');
  const [includesListPrice, setIncludesListPrice] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { sign, maxPercent } = DIRECTIONS[direction];
  const percent = parseInteger(percentText);
  const isValid = percent >= 1 && percent <= maxPercent;

  // A higher tier price may exceed the list price, so an increase includes it by default.
  const handleDirectionChange = name => {
    setDirection(name);
    setIncludesListPrice(name === 'increase');
  };

  const handleConfirm = () => {
    setIsSubmitted(true);
    if (isValid) {
      mutation.mutate(
        {
          offer_ids: offerIds,
          change_percent: sign * percent,
          includes_list_price: includesListPrice,
          idempotency_key: `${idempotencyKey}:${sign * percent}`,
        },
        { onSuccess: onResult },
      );
    }
  };

  return (
    <ConfirmationSheet
      title={t('listings.priceChange.title', { total: offerIds.length })}
      confirmLabel={t('listings.priceChange.apply')}
      mutation={mutation}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <Row>
        {Object.entries(DIRECTIONS).map(([name, { icon }]) => (
          <FilterChip
            key={name}
            role="radio"
            icon={icon}
            label={t(`listings.priceChange.directions.${name}`)}
            isSelected={name === direction}
            onPress={() => handleDirectionChange(name)}
          />
        ))}
      </Row>
      <TextField
        label={t('listings.priceChange.percent')}
        value={percentText}
        onChangeText={setPercentText}
        inputMode="numeric"
        enterKeyHint="done"
        error={
          isSubmitted &&
          !isValid &&
          t('listings.errors.range', { min: 1, max: maxPercent })
        }
        hint={
          isValid &&
          t('listings.priceChange.example', {
            before: formatKurus(EXAMPLE_PRICE_KURUS),
            after: formatKurus(
              (EXAMPLE_PRICE_KURUS * (100 + sign * percent)) / 100,
            ),
          })
        }
      />
      <ToggleRow
        label={t('listings.priceChange.includesListPrice')}
        description={t('listings.priceChange.includesListPriceHint')}
        value={includesListPrice}
        onChange={setIncludesListPrice}
      />
    </ConfirmationSheet>
  );
};

export default PriceChangeSheet;
