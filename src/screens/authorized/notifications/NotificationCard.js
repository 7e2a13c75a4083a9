import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius } from '../../../styles/theme';
import { TARGETS } from './targets';

const NotificationCard = ({ notification, onPress }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { icon, tone } = TARGETS[notification.target] ?? TARGETS.profile;
  const isUnread = notification.read_at === null;

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} tone={tone} size={40} />
        <Column gap="xs" fill>
          <Typography variant={isUnread ? 'bodyStrong' : 'body'}>
            {notification.title}
          </Typography>
          <Typography color={isUnread ? 'foreground' : 'foregroundMuted'}>
            {notification.body}
          </Typography>
          <Typography variant="caption" color="foregroundMuted">
            {formatDate(notification.created_at, 'dayAndTime')}
          </Typography>
        </Column>
        {isUnread && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            style={styles.unreadDot}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
});

export default NotificationCard;
