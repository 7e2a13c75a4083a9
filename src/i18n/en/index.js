import application from './application.json';
import auth from './auth.json';
import cart from './cart.json';
import checkout from './checkout.json';
import common from './common.json';
import device from './device.json';
import home from './home.json';
import listings from './listings.json';
import notifications from './notifications.json';
import offers from './offers.json';
import orderDocuments from './orderDocuments.json';
import orders from './orders.json';
import profile from './profile.json';
import search from './search.json';
import shoppingList from './shoppingList.json';
import staff from './staff.json';
import statements from './statements.json';
import stockAlerts from './stockAlerts.json';
import stockImport from './stockImport.json';
import support from './support.json';
import wallet from './wallet.json';

export default {
  application,
  auth,
  cart,
  checkout,
  common,
  device,
  home,
  listings,
  notifications,
  offers,
  orderDocuments,
  orders,
  profile,
  search,
  shoppingList,
  staff,
  statements,
  stockAlerts,
  stockImport,
  support,
  wallet,
};
