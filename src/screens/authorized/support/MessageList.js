import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/view/Column';
import PagedList from '../../../components/view/PagedList';
import Typography from '../../../components/view/Typography';
import DaySeparator from './DaySeparator';
import MessageBubble from './MessageBubble';
import { createMessageRows } from './messageRows';

/** The list is inverted: it starts at the newest message and pages as the reader scrolls up. */
const MessageList = ({ ref, query, outbox, isStaffView, isAwaitingStaff }) => {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      createMessageRows(
        query.data.pages.flatMap(page => page.items),
        outbox.outgoingMessages,
        isStaffView,
      ),
    [query.data, outbox.outgoingMessages, isStaffView],
  );

  const renderRow = ({ item: row }) => (
    <Column gap="md">
      {row.isFirstOfDay && <DaySeparator time={row.created_at} />}
      <MessageBubble
        message={row}
        senderName={
          row.isOwn || isStaffView ? null : t('support.thread.staffName')
        }
        onRetry={() => outbox.retryMessage(row)}
        onDiscard={() => outbox.discardMessage(row)}
      />
    </Column>
  );
  const waitingNote = isAwaitingStaff && (
    <Typography variant="caption" color="foregroundMuted" align="center">
      {t('support.thread.waiting')}
    </Typography>
  );

  return (
    <PagedList
      inverted
      ref={ref}
      query={query}
      data={rows}
      renderItem={renderRow}
      header={waitingNote}
      refreshControl={undefined}
    />
  );
};

export default MessageList;
