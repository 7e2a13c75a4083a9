import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import ListRow from '../../../components/view/ListRow';

/** Opens the shopping list from another screen. */
const ShoppingListCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding="md">
      <ListRow
        title={t('shoppingList.title')}
        subtitle={t('shoppingList.description')}
        leading={<IconTile name="clipboard-list-outline" tone="success" />}
        onPress={() => navigation.navigate('ShoppingList')}
      />
    </Card>
  );
};

export default ShoppingListCard;
