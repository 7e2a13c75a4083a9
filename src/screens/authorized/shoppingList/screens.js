import PasteListScreen from './paste/PasteListScreen';
import PurchasePlanScreen from './plan/PurchasePlanScreen';
import ShoppingListScreen from './ShoppingListScreen';

export default {
  ShoppingList: ShoppingListScreen,
  PasteList: PasteListScreen,
  PurchasePlan: PurchasePlanScreen,
};
