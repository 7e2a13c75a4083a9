import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../../../api/support';
import IconTile from '../../../components/icons/IconTile';
import ListRow from '../../../components/view/ListRow';
import StatusChip from '../../../components/view/StatusChip';
import useOpenSection from './useOpenSection';

const SupportRow = () => {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const unreadCount = useUnreadMessageCount();

  return (
    <ListRow
      leading={<IconTile name="chat" />}
      title={t('common.tabs.support')}
      subtitle={t('profile.support.hint')}
      trailing={
        unreadCount > 0 ? (
          <StatusChip
            tone="warning"
            label={t('profile.support.unread', { unreadCount })}
          />
        ) : undefined
      }
      onPress={() => openSection('Support')}
    />
  );
};

export default SupportRow;
