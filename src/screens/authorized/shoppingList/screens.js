import ShoppingListScreen from './ShoppingListScreen';
import PasteListScreen from './paste/PasteListScreen';
import PurchasePlanScreen from './plan/PurchasePlanScreen';

export default { ShoppingList: ShoppingListScreen, PasteList: PasteListScreen, PurchasePlan: PurchasePlanScreen };
