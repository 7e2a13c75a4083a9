import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCartLineCount } from '../api/cart';
import { useUnreadMessageCount } from '../api/support';
import CartScreen from '../screens/authorized/cart/CartScreen';
import OfferFeedScreen from '../screens/authorized/home/OfferFeedScreen';
import SellingScreen from '../screens/authorized/listings/SellingScreen';
import OrderHistoryScreen from '../screens/authorized/orders/OrderHistoryScreen';
import ThreadListScreen from '../screens/authorized/support/ThreadListScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const MemberTabs = () => {
  const cartLineCount = useCartLineCount();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={OfferFeedScreen} />
      <Tabs.Screen
        name="Cart"
        component={CartScreen}
        options={{ tabBarBadge: cartLineCount }}
      />
      <Tabs.Screen name="Orders" component={OrderHistoryScreen} />
      <Tabs.Screen name="Selling" component={SellingScreen} />
      <Tabs.Screen
        name="Support"
        component={ThreadListScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
    </Tabs.Navigator>
  );
};

export default MemberTabs;
