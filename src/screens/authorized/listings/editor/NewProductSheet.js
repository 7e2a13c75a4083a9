import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProductLookup } from '../../../../api/products';
import { INLINE_ERROR } from '../../../../api/queries';
import FormTextField from '../../../../components/form/FormTextField';
import SelectField from '../../../../components/form/SelectField';
import { PRODUCT_CATEGORIES } from '../../../../components/icons/PackageIllustration';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';
import Row from '../../../../components/view/Row';
import Typography from '../../../../components/view/Typography';
import useFormatters from '../../../../hooks/useFormatters';
import useValidatedForm from '../../../../hooks/useValidatedForm';
import { normalizeGtin } from '../../../../utils/gtin';
import {
  MAX_PRODUCT_NAME_LENGTH,
  PRODUCT_FORMS,
  VAT_PERCENTS,
} from '../../../../utils/products';

const createSchema = t =>
  z.object({
    gtin: z
      .string()
      .refine(normalizeGtin, t('device.scanner.invalidBarcode'))
      .transform(normalizeGtin),
    name: z.string().trim().min(1, t('listings.errors.nameRequired')),
    category: z.enum(PRODUCT_CATEGORIES, t('listings.errors.choiceRequired')),
    form: z.enum(PRODUCT_FORMS).nullable(),
    vat_percent: z.number(t('listings.errors.choiceRequired')),
  });

/** `searchText` fills the barcode or the name. A GTIN that the catalog has selects that product. */
const NewProductSheet = ({ searchText, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isBarcode = /^[\d\s]+$/.test(searchText);
  const form = useValidatedForm(createSchema(t), {
    gtin: isBarcode ? searchText : '',
    name: isBarcode ? '' : searchText,
    category: null,
    form: null,
    vat_percent: null,
  });
  const lookup = useProductLookup(INLINE_ERROR);

  const handleSubmit = form.handleSubmit(newProduct =>
    lookup.mutate(newProduct.gtin, {
      onSuccess: product => {
        if (product?.review_status === 'restricted') {
          form.setError('gtin', { message: t('listings.product.restricted') });
        } else {
          onClose();
          onSelect(product ?? newProduct);
        }
      },
    }),
  );

  const renderSelect = (name, values, getLabel, fill) => (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          fill={fill}
          label={t(`listings.newProduct.fields.${name}`)}
          placeholder={t('listings.newProduct.choose')}
          options={values.map(value => ({ value, label: getLabel(value) }))}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <ConfirmationSheet
      title={t('listings.newProduct.title')}
      message={t('listings.newProduct.message')}
      confirmLabel={t('listings.newProduct.submit')}
      cancelButton={false}
      mutation={lookup}
      hasUnsavedInput={form.formState.isDirty}
      onConfirm={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="gtin"
        label={t('listings.newProduct.fields.gtin')}
        inputMode="numeric"
        {...form.getNextFieldProps('name')}
      />
      <FormTextField
        wrapsText
        control={form.control}
        name="name"
        label={t('listings.newProduct.fields.name')}
        hint={t('listings.newProduct.nameHint')}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {renderSelect('category', PRODUCT_CATEGORIES, category =>
        t(`common.categories.${category}`),
      )}
      <Row gap="md" align="flex-start">
        {renderSelect(
          'form',
          PRODUCT_FORMS,
          productForm => t(`listings.newProduct.forms.${productForm}`),
          true,
        )}
        {renderSelect('vat_percent', VAT_PERCENTS, formatPercent, true)}
      </Row>
      <Typography variant="caption" color="foregroundMuted">
        {t('listings.product.prohibited')}
      </Typography>
    </ConfirmationSheet>
  );
};

export default NewProductSheet;
