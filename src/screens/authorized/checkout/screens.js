import CardPaymentScreen from './CardPaymentScreen';
import CheckoutScreen from './CheckoutScreen';

export default { Checkout: CheckoutScreen, CardPayment: CardPaymentScreen };
