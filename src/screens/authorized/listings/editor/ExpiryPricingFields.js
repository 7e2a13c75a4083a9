import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ToggleRow from '../../../../components/form/ToggleRow';
import { MAX_STEP_COUNT } from './expirySteps';
import FieldRows from './FieldRows';
import FormattingField from './FormattingField';

const STEPS_NAME = 'expiry_pricing.steps';
const EMPTY_STEP = { months_before_expiry: '', discount_percent: '' };

/**
 * The switch and the steps of a form's `expiry_pricing`. `createStepsSchema` validates the steps.
 * `children` follow them while the switch is on.
 */
const ExpiryPricingFields = ({ control, children }) => {
  const { t } = useTranslation();
  const { field } = useController({
    control,
    name: 'expiry_pricing.is_enabled',
  });

  const renderFields = index =>
    Object.keys(EMPTY_STEP).map(key => {
      const label = t(`listings.expiryPricing.fields.${key}`);
      return (
        <FormattingField
          key={key}
          fill
          hidesMessage
          control={control}
          name={`${STEPS_NAME}.${index}.${key}`}
          label={label}
          aria-label={t('listings.expiryPricing.fieldOf', {
            number: index + 1,
            label,
          })}
          inputMode="numeric"
        />
      );
    });

  return (
    <>
      <ToggleRow
        label={t('listings.expiryPricing.toggle')}
        description={t('listings.expiryPricing.description')}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <>
          <FieldRows
            control={control}
            name={STEPS_NAME}
            maxCount={MAX_STEP_COUNT}
            emptyRow={EMPTY_STEP}
            addLabel={t('listings.expiryPricing.add')}
            getRemoveLabel={index =>
              t('listings.expiryPricing.remove', { number: index + 1 })
            }
            renderFields={renderFields}
          />
          {children}
        </>
      )}
    </>
  );
};

export default ExpiryPricingFields;
