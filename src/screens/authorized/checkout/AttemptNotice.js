import { useTranslation } from 'react-i18next';
import Notice from '../../../components/view/Notice';
import { isChargeRefunded } from './checkoutState';

/** Says why the latest attempt has not paid an open checkout. */
const AttemptNotice = ({ checkout }) => {
  const { t } = useTranslation();
  const { attempt } = checkout;

  if (attempt.status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="credit-card-clock-outline"
        title={t('checkout.unfinished.title')}
        message={t('checkout.unfinished.message')}
      />
    );
  }
  return (
    <Notice
      tone="error"
      icon="credit-card-remove-outline"
      title={t('checkout.refused.title')}
      message={
        isChargeRefunded(checkout)
          ? t('checkout.refunded')
          : (attempt.failure_reason ?? t('checkout.refused.withoutReason'))
      }
    />
  );
};

export default AttemptNotice;
