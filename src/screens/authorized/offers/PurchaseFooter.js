import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddToCart } from '../../../api/cart';
import QuantityStepper from '../../../components/form/QuantityStepper';
import ActionButton from '../../../components/view/ActionButton';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import { showSuccessToast } from '../../../components/view/ToastHost';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { getUnitPrice } from '../../../utils/pricing';

/** The quantity, its total, and the button that puts it in the cart. */
const PurchaseFooter = ({ offer, qty, cartQty, onChangeQty, onRefusal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInteger, formatKurus } = useFormatters();
  const addToCart = useAddToCart({
    onSuccess: (_, variables) =>
      showSuccessToast(
        t('offers.purchase.added', { qty: formatInteger(variables.qty) }),
      ),
    onError: onRefusal,
  });
  const totalKurus = qty * getUnitPrice(offer, qty);
  const savingKurus = qty * offer.list_unit_price_kurus - totalKurus;

  return (
    <>
      <Row wrap>
        <QuantityStepper
          value={qty}
          max={offer.qty_available}
          onChange={onChangeQty}
        />
        <Column align="flex-end" aria-live="polite" style={styles.total}>
          <Typography variant="titleStrong">
            {formatKurus(totalKurus)}
          </Typography>
          {savingKurus > 0 && (
            <Typography variant="captionStrong" color="statusSuccess">
              {t('offers.purchase.saving', {
                amount: formatKurus(savingKurus),
              })}
            </Typography>
          )}
        </Column>
      </Row>
      {qty === cartQty ? (
        <ActionButton
          key="openCart"
          variant="secondary"
          icon="cart-check"
          label={t('offers.purchase.openCart')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Cart' })}
        />
      ) : (
        <ActionButton
          key="addToCart"
          label={
            cartQty > 0 ? t('offers.purchase.update') : t('offers.purchase.add')
          }
          requiresNetwork
          isLoading={addToCart.isPending}
          onPress={() => addToCart.mutate({ offer, qty })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ total: { flexGrow: 1 } });

export default PurchaseFooter;
