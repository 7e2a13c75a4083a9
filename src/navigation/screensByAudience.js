import ApplicationStatusScreen from '../screens/authorized/application/ApplicationStatusScreen';
import applicationScreens from '../screens/authorized/application/screens';
import checkoutScreens from '../screens/authorized/checkout/screens';
import listingScreens from '../screens/authorized/listings/screens';
import notificationScreens from '../screens/authorized/notifications/screens';
import offerScreens from '../screens/authorized/offers/screens';
import OrderHistoryScreen from '../screens/authorized/orders/OrderHistoryScreen';
import orderScreens from '../screens/authorized/orders/screens';
import profileScreens from '../screens/authorized/profile/screens';
import SuspensionScreen from '../screens/authorized/profile/SuspensionScreen';
import shoppingListScreens from '../screens/authorized/shoppingList/screens';
import staffScreens from '../screens/authorized/staff/screens';
import StaffConsoleScreen from '../screens/authorized/staff/StaffConsoleScreen';
import stockAlertScreens from '../screens/authorized/stockAlerts/screens';
import stockImportScreens from '../screens/authorized/stockImport/screens';
import supportScreens from '../screens/authorized/support/screens';
import ThreadListScreen from '../screens/authorized/support/ThreadListScreen';
import walletScreens from '../screens/authorized/wallet/screens';
import SignInCodeScreen from '../screens/unauthorized/SignInCodeScreen';
import WelcomeScreen from '../screens/unauthorized/WelcomeScreen';
import MemberTabs from './MemberTabs';

const accountScreens = {
  ...profileScreens,
  ...notificationScreens,
  ...supportScreens,
};

/** Screens by route name. The first of each audience is its start screen. */
export const SCREENS_BY_AUDIENCE = {
  anonymous: { Welcome: WelcomeScreen, SignInCode: SignInCodeScreen },
  applicant: {
    ApplicationStatus: ApplicationStatusScreen,
    Support: ThreadListScreen,
    ...applicationScreens,
    ...accountScreens,
  },
  approved: {
    Tabs: MemberTabs,
    ...offerScreens,
    ...listingScreens,
    ...checkoutScreens,
    ...orderScreens,
    ...walletScreens,
    ...stockImportScreens,
    ...shoppingListScreens,
    ...stockAlertScreens,
    ...accountScreens,
  },
  suspended: {
    Suspension: SuspensionScreen,
    Orders: OrderHistoryScreen,
    Support: ThreadListScreen,
    ...orderScreens,
    ...walletScreens,
    ...accountScreens,
  },
  staff: {
    StaffConsole: StaffConsoleScreen,
    ...staffScreens,
    ...accountScreens,
  },
};

export const getAudience = ({ role, status }) => {
  if (role === 'staff') {
    return 'staff';
  }
  return ['pending', 'rejected'].includes(status) ? 'applicant' : status;
};
