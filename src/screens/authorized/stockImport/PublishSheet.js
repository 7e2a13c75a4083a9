import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublishRows } from '../../../api/stockImports';
import SelectField from '../../../components/form/SelectField';
import { PRODUCT_CATEGORIES } from '../../../components/icons/PackageIllustration';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import Divider from '../../../components/view/Divider';
import Notice from '../../../components/view/Notice';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { VAT_PERCENTS } from '../../../utils/products';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';
import OfferCounts from './OfferCounts';
import PricingChips from './PricingChips';
import { countByStatus, countNewProducts } from './rows';

/** Confirms publishing `rows`. New products need a category and a VAT rate, which no file has. */
const PublishSheet = ({
  rows,
  omittedCount,
  pricing,
  onPublished,
  onClose,
}) => {
  const { t } = useTranslation();
  const { formatInteger, formatPercent } = useFormatters();
  const mutation = usePublishRows();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [productFields, setProductFields] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const newProductCount = countNewProducts(rows);

  const handleConfirm = () => {
    setIsSubmitted(true);
    const hasProductFields =
      productFields.category && productFields.vat_percent;
    if (newProductCount === 0 || hasProductFields) {
      mutation.mutate(
        { rows, ...pricing, ...productFields },
        {
          onSuccess: result => {
            onPublished(result);
            requestNotificationPermission();
          },
        },
      );
    }
  };

  const renderSelect = (name, values, getLabel) => (
    <SelectField
      label={t(`listings.newProduct.fields.${name}`)}
      placeholder={t('listings.newProduct.choose')}
      options={values.map(value => ({ value, label: getLabel(value) }))}
      value={productFields[name]}
      onChange={value => setProductFields({ ...productFields, [name]: value })}
      error={
        isSubmitted &&
        !productFields[name] &&
        t('listings.errors.choiceRequired')
      }
    />
  );

  return (
    <ConfirmationSheet
      title={t('stockImport.publish.title')}
      confirmLabel={t('listings.actions.publish')}
      mutation={mutation}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <OfferCounts counts={countByStatus(rows)} />
      <Typography color="foregroundMuted">
        {t('stockImport.publish.pricing')}
      </Typography>
      <PricingChips pricing={pricing} />
      {newProductCount > 0 && (
        <>
          <Divider />
          <Typography color="foregroundMuted">
            {t('stockImport.publish.newProducts', {
              count: newProductCount,
              total: formatInteger(newProductCount),
            })}
          </Typography>
          {renderSelect('category', PRODUCT_CATEGORIES, category =>
            t(`common.categories.${category}`),
          )}
          {renderSelect('vat_percent', VAT_PERCENTS, formatPercent)}
        </>
      )}
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          message={t('stockImport.publish.omitted', {
            count: omittedCount,
            total: formatInteger(omittedCount),
          })}
        />
      )}
    </ConfirmationSheet>
  );
};

export default PublishSheet;
