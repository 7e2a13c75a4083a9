import { useTranslation } from 'react-i18next';
import {
  listCartLines,
  useCartQuery,
  useIsCartSaving,
} from '../../../api/cart';
import ActionButton from '../../../components/view/ActionButton';
import LinkButton from '../../../components/view/LinkButton';
import ScreenLayout from '../../../components/view/ScreenLayout';
import CartLineItem from './CartLineItem';
import CartNotices from './CartNotices';
import EmptyCart from './EmptyCart';
import SellerGroupList from './SellerGroupList';
import TotalFooter from './TotalFooter';
import TotalsCard from './TotalsCard';
import useRefetchOnFocus from './useRefetchOnFocus';

const renderLine = line => <CartLineItem line={line} />;

const CartScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const cartQuery = useCartQuery();
  const isSaving = useIsCartSaving();
  useRefetchOnFocus(cartQuery.refetch);

  const cart = cartQuery.data;
  const openCheckout = cart?.open_checkout;
  const hasLines = Boolean(cart) && listCartLines(cart).length > 0;

  const footer = (hasLines || openCheckout) && (
    <TotalFooter
      label={openCheckout ? t('cart.awaitingPayment') : t('cart.total')}
      totalKurus={(openCheckout ?? cart).total_kurus}
    >
      <ActionButton
        label={openCheckout ? t('cart.resume') : t('cart.checkout')}
        requiresNetwork
        disabled={!openCheckout && !cart.total_kurus}
        isLoading={isSaving}
        onPress={() => navigation.navigate('Checkout')}
      />
    </TotalFooter>
  );

  return (
    <ScreenLayout
      title={t('common.tabs.cart')}
      headerAction={
        <LinkButton
          icon="clipboard-list-outline"
          label={t('shoppingList.title')}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      }
      isScrollable={false}
      footer={footer}
    >
      <SellerGroupList
        query={cartQuery}
        groups={cart?.groups}
        renderLine={renderLine}
        header={cart && <CartNotices cart={cart} onRetry={cartQuery.refetch} />}
        footer={hasLines && <TotalsCard groups={cart.groups} />}
        emptyState={<EmptyCart />}
      />
    </ScreenLayout>
  );
};

export default CartScreen;
