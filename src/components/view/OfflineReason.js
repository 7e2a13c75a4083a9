import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import Typography from './Typography';

/** Says why the actions beside it are disabled. */
const OfflineReason = () => {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Typography variant="caption" color="foregroundMuted" align="center">
      {t('common.offline.action')}
    </Typography>
  );
};

export default OfflineReason;
