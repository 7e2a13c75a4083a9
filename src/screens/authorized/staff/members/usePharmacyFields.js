import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../utils/identifiers';

/** Returns `{ label, formatValue }` for each field of a pharmacy that staff can correct. */
const usePharmacyFields = () => {
  const { t } = useTranslation();
  return {
    name: { label: t('application.fields.name'), formatValue: String },
    phone: { label: t('application.fields.phone'), formatValue: formatPhone },
    city: { label: t('application.fields.city'), formatValue: String },
    district: { label: t('application.fields.district'), formatValue: String },
    address: { label: t('application.fields.address'), formatValue: String },
  };
};

export default usePharmacyFields;
