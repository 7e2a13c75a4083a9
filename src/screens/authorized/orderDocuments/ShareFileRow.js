import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useShareFile } from '../../../api/files';
import Icon from '../../../components/icons/Icon';
import IconTile from '../../../components/icons/IconTile';
import ListRow from '../../../components/view/ListRow';
import useIsOnline from '../../../hooks/useIsOnline';
import { palette } from '../../../styles/theme';

/** A button that downloads `apiFile` and opens the share sheet. */
const ShareFileRow = ({ apiFile, icon, title, subtitle }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareFile = useShareFile();

  return (
    <ListRow
      leading={<IconTile name={icon} tone="info" />}
      title={title}
      subtitle={isOnline ? subtitle : t('common.offline.action')}
      trailing={
        shareFile.isPending ? (
          <ActivityIndicator color={palette.accent} aria-hidden />
        ) : (
          <Icon
            name="share-variant"
            size={22}
            color={isOnline ? 'accentForeground' : 'foregroundMuted'}
          />
        )
      }
      aria-busy={shareFile.isPending}
      disabled={!isOnline || shareFile.isPending}
      onPress={() => shareFile.mutate(apiFile)}
    />
  );
};

export default ShareFileRow;
