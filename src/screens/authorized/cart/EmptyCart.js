import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/view/EmptyState';
import ShoppingListCard from '../shoppingList/ShoppingListCard';

const EmptyCart = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="cart-outline"
        title={t('cart.empty.title')}
        message={t('cart.empty.message')}
        actionLabel={t('cart.empty.action')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      <ShoppingListCard />
    </>
  );
};

export default EmptyCart;
