import { useTranslation } from 'react-i18next';
import { useUpdatePreferences } from '../../../api/member';
import ToggleRow from '../../../components/form/ToggleRow';
import Card from '../../../components/view/Card';
import SectionHeading from '../../../components/view/SectionHeading';
import Typography from '../../../components/view/Typography';
import useIsOnline from '../../../hooks/useIsOnline';

const TRADING_SETTINGS = ['notify_orders', 'notify_listings'];
const GENERAL_SETTINGS = ['notify_support', 'notify_by_email'];

const NotificationSettingsCard = ({ member, isTrader }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updatePreferences = useUpdatePreferences();
  const settings = [...(isTrader ? TRADING_SETTINGS : []), ...GENERAL_SETTINGS];

  return (
    <Card>
      <SectionHeading title={t('profile.notifications.title')} />
      {settings.map(name => (
        <ToggleRow
          key={name}
          label={t(`profile.notifications.labels.${name}`)}
          description={t(`profile.notifications.hints.${name}`)}
          value={member[name]}
          disabled={!isOnline}
          onChange={value => updatePreferences.mutate({ [name]: value })}
        />
      ))}
      <Typography variant="caption" color="foregroundMuted">
        {isOnline
          ? t('profile.notifications.footnote')
          : t('common.offline.action')}
      </Typography>
    </Card>
  );
};

export default NotificationSettingsCard;
