import { useTranslation } from 'react-i18next';
import LinkButton from '../../../components/view/LinkButton';
import Notice from '../../../components/view/Notice';

const MissingQuoteNotice = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon="truck-alert"
      message={t('cart.noQuoteMessage')}
      action={
        <LinkButton
          requiresNetwork
          label={t('common.retry')}
          color="statusError"
          onPress={onRetry}
        />
      }
    />
  );
};

export default MissingQuoteNotice;
