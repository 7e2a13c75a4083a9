import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCorrectProduct } from '../../../../api/staff/products';
import FormTextField from '../../../../components/form/FormTextField';
import SelectField from '../../../../components/form/SelectField';
import { PRODUCT_CATEGORIES } from '../../../../components/icons/PackageIllustration';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';
import Row from '../../../../components/view/Row';
import useValidatedForm from '../../../../hooks/useValidatedForm';
import {
  MAX_PRODUCT_NAME_LENGTH,
  PRODUCT_FORMS,
  VAT_PERCENTS,
} from '../../../../utils/products';
import useProductFields from './useProductFields';

const createSchema = t =>
  z.object({
    name: z.string().trim().min(1, t('staff.products.nameRequired')),
    category: z.string(),
    form: z.string().nullable(),
    vat_percent: z.number(),
  });

const ProductCorrectionSheet = ({ review: { version, product }, onClose }) => {
  const { t } = useTranslation();
  const fields = useProductFields();
  const correction = useCorrectProduct(
    product.id,
    t('staff.products.corrected'),
  );
  const form = useValidatedForm(createSchema(t), product);

  const handleSubmit = form.handleSubmit(values =>
    correction.mutate(
      { ...values, version },
      { onSuccess: onClose, onError: form.showFieldErrors },
    ),
  );

  const getSelectProps = (name, values) => ({
    label: fields[name].label,
    options: values.map(value => ({
      value,
      label: fields[name].formatValue(value),
    })),
    value: form.watch(name),
    onChange: value => form.setValue(name, value, { shouldDirty: true }),
  });

  return (
    <ConfirmationSheet
      title={t('staff.products.correct')}
      message={t('staff.products.correctionEffect')}
      confirmLabel={t('staff.products.save')}
      mutation={correction}
      hasUnsavedInput={form.formState.isDirty}
      onConfirm={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        wrapsText
        control={form.control}
        name="name"
        label={fields.name.label}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        enterKeyHint="done"
      />
      <SelectField {...getSelectProps('category', PRODUCT_CATEGORIES)} />
      <Row gap="md" align="flex-start">
        <SelectField
          fill
          {...getSelectProps('form', [null, ...PRODUCT_FORMS])}
        />
        <SelectField fill {...getSelectProps('vat_percent', VAT_PERCENTS)} />
      </Row>
    </ConfirmationSheet>
  );
};

export default ProductCorrectionSheet;
