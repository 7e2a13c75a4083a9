import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/form/FormTextField';

const IbanField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      wrapsText
      name="iban"
      label={t('application.fields.iban')}
      hint={t('application.hints.iban')}
      placeholder="TR00 0000 0000 0000 0000 0000 00"
      maxLength={40}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
};

export default IbanField;
