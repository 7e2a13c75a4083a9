const EXPECTED_STATUSES = [
  'awaiting_payment',
  'paid',
  'shipped',
  'delivered',
  'confirmed',
];

const getEventName = ({ status, actor }) => {
  const namesActor = ['confirmed', 'cancelled', 'disputed'].includes(status);
  return namesActor ? `${status}_by_${actor}` : status;
};

const listUpcomingNames = ({ status, side }) => {
  if (status === 'disputed') {
    return ['resolution'];
  }
  const index = EXPECTED_STATUSES.indexOf(status);
  const statuses = index === -1 ? [] : EXPECTED_STATUSES.slice(index + 1);
  return statuses.map(name =>
    name === 'confirmed' ? `confirmation_${side}` : name,
  );
};

/**
 * Returns the order's events and then the steps still to come. `name` is a key under orders.steps,
 * and `state` is "done", "current" or "upcoming".
 */
export const listTimelineSteps = order => {
  // The reservation matters only while no payment has followed it.
  const wasPaid = order.events.some(event => event.status === 'paid');
  const events = wasPaid
    ? order.events.filter(event => event.status !== 'awaiting_payment')
    : order.events;
  const upcomingNames = listUpcomingNames(order);

  return [
    ...events.map((event, index) => ({
      name: getEventName(event),
      status: event.status,
      createdAt: event.created_at,
      state:
        index === events.length - 1 && upcomingNames.length > 0
          ? 'current'
          : 'done',
    })),
    ...upcomingNames.map(name => ({ name, state: 'upcoming' })),
  ];
};
