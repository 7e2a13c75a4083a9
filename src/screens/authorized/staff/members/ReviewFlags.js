import { useTranslation } from 'react-i18next';
import Column from '../../../../components/view/Column';
import FlagRow from './FlagRow';

const ReviewFlags = ({ pharmacy, flags }) => {
  const { t } = useTranslation();
  return (
    <Column>
      {flags.is_tax_no_valid ? (
        <FlagRow tone="success" message={t('staff.flags.valid')} />
      ) : (
        <FlagRow tone="warning" message={t('staff.flags.invalidTaxNumber')} />
      )}
      {flags.duplicate_license_count > 0 && (
        <FlagRow
          tone={flags.is_license_in_use ? 'error' : 'warning'}
          message={
            flags.is_license_in_use
              ? t('staff.flags.licenseInUse')
              : t('staff.flags.duplicateLicense', {
                  duplicateCount: flags.duplicate_license_count,
                })
          }
          lookupText={pharmacy.license_no}
        />
      )}
      {flags.duplicate_tax_no_count > 0 && (
        <FlagRow
          tone="warning"
          message={t('staff.flags.duplicateTaxNumber', {
            duplicateCount: flags.duplicate_tax_no_count,
          })}
          lookupText={pharmacy.tax_no}
        />
      )}
      {flags.duplicate_iban_count > 0 && (
        <FlagRow
          tone="warning"
          message={t('staff.flags.duplicateIban', {
            duplicateCount: flags.duplicate_iban_count,
          })}
          lookupText={pharmacy.iban}
        />
      )}
    </Column>
  );
};

export default ReviewFlags;
