import { useTranslation } from 'react-i18next';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import Typography from '../../../components/view/Typography';
import useValidatedForm from '../../../hooks/useValidatedForm';
import ExpiryPricingFields from '../listings/editor/ExpiryPricingFields';
import FieldRows from '../listings/editor/FieldRows';
import FormattingField from '../listings/editor/FormattingField';
import { MAX_TIER_COUNT } from '../listings/editor/TierFields';
import {
  createPricingSchema,
  formatPricing,
  parsePricing,
} from './pricingForm';

const EMPTY_TIER = { min_qty: '', discount_percent: '' };

const PricingSheet = ({ pricing, onChange, onClose }) => {
  const { t } = useTranslation();
  const form = useValidatedForm(createPricingSchema(t), formatPricing(pricing));
  const { control } = form;

  const handleApply = form.handleSubmit(values => {
    onChange(parsePricing(values));
    onClose();
  });

  const renderTierFields = index =>
    Object.keys(EMPTY_TIER).map(key => (
      <FormattingField
        key={key}
        fill
        hidesMessage
        control={control}
        name={`tiers.${index}.${key}`}
        label={t(`stockImport.pricing.fields.${key}`)}
        aria-label={t(`stockImport.pricing.fieldsOfTier.${key}`, {
          number: index + 1,
        })}
        inputMode="numeric"
      />
    ));

  return (
    <ConfirmationSheet
      title={t('stockImport.pricing.title')}
      onClose={onClose}
      confirmLabel={t('stockImport.apply')}
      onConfirm={handleApply}
      hasUnsavedInput={form.formState.isDirty}
    >
      <Typography color="foregroundMuted">
        {t('stockImport.pricing.message')}
      </Typography>
      <FieldRows
        control={control}
        name="tiers"
        maxCount={MAX_TIER_COUNT}
        emptyRow={EMPTY_TIER}
        addLabel={t('listings.tiers.add')}
        getRemoveLabel={index =>
          t('listings.tiers.remove', { number: index + 1 })
        }
        renderFields={renderTierFields}
      />
      <ExpiryPricingFields control={control}>
        <FormattingField
          control={control}
          name="expiry_pricing.min_price_percent"
          label={t('stockImport.pricing.minimum')}
          hint={t('stockImport.pricing.minimumHint')}
          inputMode="numeric"
        />
      </ExpiryPricingFields>
    </ConfirmationSheet>
  );
};

export default PricingSheet;
