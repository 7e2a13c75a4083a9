import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckoutQuery } from '../../../api/checkout';
import { showSuccessToast } from '../../../components/view/ToastHost';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';

const AFFECTED_RESOURCES = ['cart', 'orders', 'offers', 'home'];

/** Follows a checkout. Once it is paid, opens its order, or Orders if it has several. */
const useCheckoutResult = checkoutId => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const requestPermission = useRequestNotificationPermission();
  const checkoutQuery = useCheckoutQuery(checkoutId);
  const { status, orders } = checkoutQuery.data ?? {};

  useEffect(() => {
    if (!isFocused || !['paid', 'cancelled'].includes(status)) {
      return;
    }
    AFFECTED_RESOURCES.forEach(resource =>
      queryClient.invalidateQueries({ queryKey: [resource] }),
    );
    if (status === 'paid') {
      showSuccessToast(t('checkout.paid'));
      requestPermission();
      navigation.popTo('Tabs', {
        screen: 'Orders',
        params: { side: 'buying' },
      });
      if (orders.length === 1) {
        navigation.navigate('OrderDetail', { orderId: orders[0].id });
      }
    }
  }, [
    isFocused,
    navigation,
    orders,
    queryClient,
    requestPermission,
    status,
    t,
  ]);

  return checkoutQuery;
};

export default useCheckoutResult;
