import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/RequestError';
import useIsOnline from '../../hooks/useIsOnline';
import LinkButton from './LinkButton';
import Notice from './Notice';

/** Says that the data on screen could not be updated or extended. */
const RefetchErrorNotice = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryButton = (
    <LinkButton
      label={t('common.retry')}
      color="statusError"
      onPress={onRetry}
    />
  );

  return isOnline ? (
    <Notice
      tone="error"
      icon="alert-circle"
      message={getErrorMessage(error)}
      action={retryButton}
    />
  ) : null;
};

export default RefetchErrorNotice;
