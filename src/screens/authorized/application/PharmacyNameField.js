import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/form/FormTextField';
import { MAX_NAME_LENGTH } from './applicationForm';

const PharmacyNameField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('application.fields.name')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="organization"
      {...fieldProps}
    />
  );
};

export default PharmacyNameField;
