import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Divider from '../../../components/view/Divider';
import ListRow from '../../../components/view/ListRow';
import useFormatters from '../../../hooks/useFormatters';
import { countDaysUntil } from '../../../utils/dates';

const createOrderRoute = (side, status) => orderId =>
  orderId ? ['OrderDetail', { orderId }] : ['Orders', { side, status }];

// `getRoute` receives the action's `target_id`, and returns the arguments of `navigate`.
const ACTION_TYPES = {
  pay: {
    icon: 'credit-card-outline',
    tone: 'warning',
    getRoute: () => ['Checkout'],
  },
  ship: {
    icon: 'truck-fast',
    tone: 'info',
    getRoute: createOrderRoute('selling', 'paid'),
  },
  answer_dispute: {
    icon: 'message-alert-outline',
    tone: 'error',
    getRoute: createOrderRoute('selling', 'disputed'),
  },
  confirm_receipt: {
    icon: 'package-variant-closed-check',
    tone: 'delivered',
    getRoute: createOrderRoute('buying', 'delivered'),
  },
  check_stock: {
    icon: 'pause-circle-outline',
    tone: 'neutral',
    getRoute: offerId =>
      offerId ? ['ListingEditor', { offerId }] : ['Selling'],
  },
};

const PendingActionRow = ({ action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { type, count, deadline_at: deadline } = action;
  const { icon, tone, getRoute } = ACTION_TYPES[type];

  const formatDeadline = () => {
    if (type === 'pay') {
      return formatDate(deadline, 'time');
    }
    const namedDays = { 0: t('home.today'), 1: t('home.tomorrow') };
    return namedDays[countDaysUntil(deadline)] ?? formatDate(deadline, 'day');
  };

  const subtitle =
    type === 'ship' && countDaysUntil(deadline) < 0
      ? t('home.shippingOverdue')
      : t(`home.actionDetails.${type}`, {
          count,
          deadline: deadline && formatDeadline(),
        });

  return (
    <ListRow
      title={t(`home.actions.${type}`, { count })}
      subtitle={subtitle}
      leading={<IconTile name={icon} tone={tone} />}
      onPress={() => navigation.navigate(...getRoute(action.target_id))}
    />
  );
};

/** The member's pending actions, the most urgent first. */
const PendingActionCard = ({ actions }) => (
  <Card gap="sm" padding="md">
    {actions.map((action, index) => (
      <Fragment key={action.type}>
        {index > 0 && <Divider />}
        <PendingActionRow action={action} />
      </Fragment>
    ))}
  </Card>
);

export default PendingActionCard;
