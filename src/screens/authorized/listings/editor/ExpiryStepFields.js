import { useTranslation } from 'react-i18next';
import { MAX_STEP_COUNT } from './expirySteps';
import FieldRows from './FieldRows';
import FormattingField from './FormattingField';

const EMPTY_STEP = { months_before_expiry: '', discount_percent: '' };

/** The expiry steps at `name` in any form. `createStepsSchema` validates them. */
const ExpiryStepFields = ({ control, name }) => {
  const { t } = useTranslation();

  const renderFields = index =>
    Object.keys(EMPTY_STEP).map(key => {
      const label = t(`listings.expiryPricing.fields.${key}`);
      return (
        <FormattingField
          key={key}
          fill
          hidesMessage
          control={control}
          name={`${name}.${index}.${key}`}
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
    <FieldRows
      control={control}
      name={name}
      maxCount={MAX_STEP_COUNT}
      emptyRow={EMPTY_STEP}
      addLabel={t('listings.expiryPricing.add')}
      getRemoveLabel={index =>
        t('listings.expiryPricing.remove', { number: index + 1 })
      }
      renderFields={renderFields}
    />
  );
};

export default ExpiryStepFields;
