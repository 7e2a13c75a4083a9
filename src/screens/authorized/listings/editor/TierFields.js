import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StatusChip from '../../../../components/view/StatusChip';
import useFormatters from '../../../../hooks/useFormatters';
import { spacing } from '../../../../styles/theme';
import { isAtMost, isBelow } from '../../../../utils/fieldSchemas';
import { calculateDiscountTenths } from '../../../../utils/pricing';
import FieldRows from './FieldRows';
import FormattingField from './FormattingField';
import { EMPTY_TIER, parseTerms } from './listingValues';
import PriceField from './PriceField';

export const MAX_TIER_COUNT = 5;

const TierFields = ({ control }) => {
  const { t } = useTranslation();
  const { formatDiscount } = useFormatters();
  const terms = parseTerms(useWatch({ control }));
  const listPriceKurus = terms.list_unit_price_kurus;

  const renderDiscount = index => {
    const priceKurus = terms.tiers[index]?.unit_price_kurus ?? null;
    return (
      isAtMost(priceKurus, listPriceKurus) && (
        <View style={styles.discount}>
          <StatusChip
            tone={priceKurus < listPriceKurus ? 'success' : 'neutral'}
            label={formatDiscount(
              calculateDiscountTenths(listPriceKurus, priceKurus),
            )}
          />
        </View>
      )
    );
  };

  const renderFields = index => (
    <>
      <View style={styles.quantity}>
        <FormattingField
          hidesMessage
          control={control}
          name={`tiers.${index}.min_qty`}
          label={t('listings.tiers.minQty')}
          aria-label={t('listings.tiers.minQtyOf', { number: index + 1 })}
          inputMode="numeric"
        />
      </View>
      <View style={styles.price}>
        <PriceField
          hidesMessage
          control={control}
          name={`tiers.${index}.unit_price_kurus`}
          label={t('listings.tiers.price')}
          aria-label={t('listings.tiers.priceOf', { number: index + 1 })}
          trailing={renderDiscount(index)}
        />
      </View>
    </>
  );

  return (
    <FieldRows
      control={control}
      name="tiers"
      maxCount={MAX_TIER_COUNT}
      emptyRow={EMPTY_TIER}
      addLabel={t('listings.tiers.add')}
      getRemoveLabel={index =>
        t('listings.tiers.remove', { number: index + 1 })
      }
      getHint={index =>
        isBelow(terms.qty_available, terms.tiers[index]?.min_qty ?? null) &&
        t('listings.tiers.aboveStock')
      }
      renderFields={renderFields}
    />
  );
};

const styles = StyleSheet.create({
  quantity: { flex: 1 },
  price: { flex: 2 },
  discount: { paddingRight: spacing.sm },
});

export default TierFields;
