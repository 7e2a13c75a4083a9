/** The icon, and the route with its id parameter, of each `Notification.target`. */
export const TARGETS = {
  order: {
    icon: 'package-variant-closed',
    tone: 'info',
    routeName: 'OrderDetail',
    idParameter: 'orderId',
  },
  thread: {
    icon: 'chat',
    tone: 'delivered',
    routeName: 'Thread',
    idParameter: 'threadId',
  },
  offer: {
    icon: 'tag',
    tone: 'warning',
    routeName: 'OfferDetail',
    idParameter: 'offerId',
  },
  listing: {
    icon: 'store',
    tone: 'warning',
    routeName: 'ListingEditor',
    // For a notification about several listings, which has no id.
    listRouteName: 'ListingSelection',
    idParameter: 'offerId',
  },
  stock_alerts: {
    icon: 'bell-ring',
    tone: 'warning',
    routeName: 'StockAlerts',
  },
  wallet: { icon: 'wallet', tone: 'success', routeName: 'Wallet' },
  profile: { icon: 'account', tone: 'neutral', routeName: 'Profile' },
};

/** Returns the route that `notification` opens, or null if `routeNames` does not include it. */
export const getTargetRoute = ({ target, target_id: targetId }, routeNames) => {
  const { routeName, listRouteName, idParameter } = TARGETS[target] ?? {};
  if (!targetId && routeNames.includes(listRouteName)) {
    return { name: listRouteName };
  }
  if (!routeNames.includes(routeName) || (idParameter && !targetId)) {
    return null;
  }
  return {
    name: routeName,
    params: idParameter && { [idParameter]: targetId },
  };
};

/** Whether `currentRoute` already shows what `targetRoute` would open. */
export const isSameRoute = (targetRoute, currentRoute) =>
  targetRoute.name === currentRoute.name &&
  Object.entries(targetRoute.params ?? {}).every(
    ([name, value]) => currentRoute.params?.[name] === value,
  );
