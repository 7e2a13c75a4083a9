import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../hooks/useFormatters';

/** Returns `{ label, formatValue }` for each field of a product that staff can correct. */
const useProductFields = () => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return {
    name: { label: t('staff.products.name'), formatValue: String },
    category: {
      label: t('staff.products.category'),
      formatValue: category => t(`common.categories.${category}`),
    },
    form: {
      label: t('staff.products.form'),
      formatValue: form =>
        form === null
          ? t('staff.products.noForm')
          : t(`listings.newProduct.forms.${form}`),
    },
    vat_percent: { label: t('staff.products.vat'), formatValue: formatPercent },
  };
};

export default useProductFields;
