import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/form/FormTextField';
import { MAX_NUMBER_LENGTH } from './applicationForm';

const PhoneField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="phone"
      label={t('application.fields.phone')}
      placeholder="05XX XXX XX XX"
      maxLength={MAX_NUMBER_LENGTH}
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
};

export default PhoneField;
