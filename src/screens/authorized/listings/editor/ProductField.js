import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProductLookup } from '../../../../api/products';
import FieldMessage from '../../../../components/form/FieldMessage';
import ProductPickerSheet from '../../../../components/modals/ProductPickerSheet';
import ScannerModal from '../../../../components/modals/ScannerModal';
import ActionButton from '../../../../components/view/ActionButton';
import Column from '../../../../components/view/Column';
import LinkButton from '../../../../components/view/LinkButton';
import Notice from '../../../../components/view/Notice';
import Row from '../../../../components/view/Row';
import SectionHeading from '../../../../components/view/SectionHeading';
import useFormatters from '../../../../hooks/useFormatters';
import { formatGtin } from '../../../../utils/gtin';
import NewProductSheet from './NewProductSheet';
import ProductSummary from './ProductSummary';

/** Chooses a new listing's product: a catalog product, or one without `id` to be added on save. */
const ProductField = ({ form, shouldScan }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'product',
  });
  const [modal, setModal] = useState(shouldScan ? 'scanner' : null);
  const [newProductText, setNewProductText] = useState(null);
  const lookup = useProductLookup();
  const dataMatrixGtin = useRef(null);
  const scannedProduct = lookup.data;
  const isRestricted = scannedProduct?.review_status === 'restricted';

  const fillField = (name, text) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });

  // A batch and expiry read from one product's box must not stay for another product.
  const clearScannedFields = gtin => {
    if (dataMatrixGtin.current && dataMatrixGtin.current !== gtin) {
      dataMatrixGtin.current = null;
      form.resetField('batch');
      form.resetField('expiry_date');
    }
  };

  const handleSelect = product => {
    lookup.reset();
    clearScannedFields(product.gtin);
    field.onChange(product);
  };

  const handleScan = ({ gtin, batch, expiryDate }) => {
    // The previous product must not stay beside this box's batch if the lookup fails.
    form.setValue('product', null);
    clearScannedFields(gtin);
    if (batch) {
      dataMatrixGtin.current = gtin;
      fillField('batch', batch);
      fillField('expiry_date', formatDate(expiryDate, 'numeric'));
    }
    lookup.mutate(gtin, {
      onSuccess: product => {
        if (!product) {
          setNewProductText(formatGtin(gtin));
        } else if (product.review_status !== 'restricted') {
          field.onChange(product);
        }
      },
    });
  };

  const chooser = (
    <>
      <SectionHeading hasMarker title={t('listings.product.title')} />
      <Row gap="md" align="stretch">
        <ActionButton
          fill
          ref={field.ref}
          variant="secondary"
          icon="barcode-scan"
          label={t('listings.product.scan')}
          isLoading={lookup.isPending}
          onPress={() => setModal('scanner')}
        />
        <ActionButton
          fill
          variant="secondary"
          icon="magnify"
          label={t('listings.product.search')}
          onPress={() => setModal('picker')}
        />
      </Row>
    </>
  );

  return (
    <Column gap="sm">
      {field.value ? (
        <ProductSummary
          product={field.value}
          action={
            <LinkButton
              label={t('listings.product.change')}
              onPress={() => setModal('picker')}
            />
          }
        />
      ) : (
        chooser
      )}
      <FieldMessage
        error={fieldState.error?.message}
        hint={!field.value && !isRestricted && t('listings.product.prohibited')}
      />
      {isRestricted && (
        <Notice
          tone="error"
          icon="cancel"
          title={scannedProduct.name}
          message={t('listings.product.restricted')}
        />
      )}
      {modal === 'scanner' && (
        <ScannerModal onScan={handleScan} onClose={() => setModal(null)} />
      )}
      {modal === 'picker' && (
        <ProductPickerSheet
          onSelect={handleSelect}
          onScan={handleScan}
          onCreate={setNewProductText}
          onClose={() => setModal(null)}
        />
      )}
      {newProductText !== null && (
        <NewProductSheet
          searchText={newProductText}
          onSelect={handleSelect}
          onClose={() => setNewProductText(null)}
        />
      )}
    </Column>
  );
};

export default ProductField;
