import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/view/ActionButton';
import Row from '../../../components/view/Row';

// In display order. OrderNotice offers an overdue buyer's cancellation, and RatingCard the rating.
const FOOTER_ACTIONS_BY_SIDE = {
  buying: ['dispute', 'confirm', 'pay'],
  selling: ['cancel', 'ship', 'answer_dispute', 'accept_dispute'],
};

export const listFooterActions = order =>
  FOOTER_ACTIONS_BY_SIDE[order.side].filter(action =>
    order.allowed_actions.includes(action),
  );

/** The last of `actions` is the main one. */
const OrderActionBar = ({ actions, onAction }) => {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="stretch">
      {actions.map((action, index) => (
        <ActionButton
          key={action}
          fill
          requiresNetwork
          variant={index === actions.length - 1 ? 'primary' : 'secondary'}
          label={t(`orders.actions.${action}`)}
          onPress={() => onAction(action)}
        />
      ))}
    </Row>
  );
};

export default OrderActionBar;
