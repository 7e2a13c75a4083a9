import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import CountBadge from '../../../components/view/CountBadge';
import Monogram from '../../../components/view/Monogram';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { countDaysUntil } from '../../../utils/dates';
import { formatOrderNumber } from '../../../utils/text';
import { getMemberName } from './threadDisplay';
import ThreadStateChip from './ThreadStateChip';

/** A member sees the thread's subject and latest change; staff see its member and wait. */
const ThreadCard = ({ thread, isStaffView = false }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const {
    order,
    unread_count: unreadCount,
    last_message_excerpt: excerpt,
  } = thread;
  const title = isStaffView ? getMemberName(thread.member) : thread.subject;
  const time = (isStaffView && thread.waiting_since_at) || thread.updated_at;
  const isOwnMessage = !isStaffView && !thread.is_last_message_from_staff;

  return (
    <Card
      accessibilityHint={
        unreadCount > 0 ? t('support.unread', { unreadCount }) : undefined
      }
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Row gap="md" align="flex-start">
        {isStaffView ? (
          <Monogram name={title} />
        ) : (
          <IconTile
            name={order ? 'package-variant-closed' : 'chat'}
            tone={order ? 'info' : 'delivered'}
            size={40}
          />
        )}
        <Column gap="sm" fill>
          <Column gap="xs">
            <Row>
              <Column fill>
                <Typography variant="bodyStrong" numberOfLines={1}>
                  {title}
                </Typography>
              </Column>
              <Typography variant="caption" color="foregroundMuted">
                {formatDate(time, countDaysUntil(time) === 0 ? 'time' : 'day')}
              </Typography>
            </Row>
            <Row>
              <Column fill>
                <Typography
                  color={unreadCount > 0 ? 'foreground' : 'foregroundMuted'}
                  numberOfLines={2}
                >
                  {isOwnMessage
                    ? t('support.ownExcerpt', { excerpt })
                    : excerpt}
                </Typography>
              </Column>
              <CountBadge count={unreadCount} />
            </Row>
          </Column>
          <Row wrap>
            <ThreadStateChip thread={thread} />
            {order && (
              <StatusChip
                label={t('support.order.title', {
                  number: formatOrderNumber(order.number),
                })}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

export default ThreadCard;
