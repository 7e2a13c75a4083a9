import { useTranslation } from 'react-i18next';
import QuantityStepper from '../../../components/form/QuantityStepper';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Column from '../../../components/view/Column';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import { MAX_QTY } from '../../../utils/fieldSchemas';

/** A product and its quantity stepper. `onRemove` adds a remove button. */
const ProductQuantity = ({ product, qty, disabled, onChange, onRemove }) => {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      <PackageIllustration
        category={product.category}
        form={product.form}
        size={64}
      />
      <Column fill gap="xs">
        <Typography variant="bodyStrong" numberOfLines={3}>
          {product.name}
        </Typography>
        <Row justify="space-between" wrap>
          <QuantityStepper
            value={qty}
            max={MAX_QTY}
            label={t('cart.quantityOf', { name: product.name })}
            disabled={disabled}
            onChange={onChange}
          />
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              size={20}
              color="foregroundMuted"
              label={t('shoppingList.removeProduct', { name: product.name })}
              disabled={disabled}
              onPress={onRemove}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
};

export default ProductQuantity;
