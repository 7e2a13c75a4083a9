import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import useFormatters from '../../../hooks/useFormatters';
import { describeOrder, REFUND_KINDS, STYLES_BY_KIND } from './noticeKinds';
import useDeadlineText from './useDeadlineText';

const OverpaymentNotice = ({ refund }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const kind = REFUND_KINDS[refund.status];
  return (
    <Notice
      {...STYLES_BY_KIND[kind]}
      title={t(`orders.noticeTitle.${kind}`, {
        amount: formatKurus(refund.amount_kurus),
      })}
      message={t('orders.overpayment')}
    />
  );
};

/** Says where the money is, what happens next, and by when. */
const OrderNotice = ({ order, onAction }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const deadlineText = useDeadlineText(order.deadline);
  const isPurchase = order.side === 'buying';
  const { kind, amountKurus = 0, date } = describeOrder(order);
  const values = {
    amount: formatKurus(amountKurus),
    date: date && formatDate(date, 'day'),
  };
  const message = t(`orders.noticeMessage.${kind}`, values);

  return (
    <>
      <Notice
        {...STYLES_BY_KIND[kind]}
        title={t(`orders.noticeTitle.${kind}`, values)}
        message={deadlineText ? `${message}\n${deadlineText}.` : message}
      />
      {order.overpayment_refunds.map((refund, index) => (
        <OverpaymentNotice key={index} refund={refund} />
      ))}
      {isPurchase && order.allowed_actions.includes('cancel') && (
        <ActionButton
          isCompact
          requiresNetwork
          variant="secondary"
          label={t('orders.actions.cancelOverdue')}
          onPress={() => onAction('cancel')}
        />
      )}
    </>
  );
};

export default OrderNotice;
