import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../../api/member';
import { useMessageOutbox } from '../../../api/messageOutbox';
import {
  useChangeThreadStatus,
  useMessagesQuery,
  useThreadQuery,
} from '../../../api/support';
import ActionButton from '../../../components/view/ActionButton';
import LinkButton from '../../../components/view/LinkButton';
import QueryFallback from '../../../components/view/QueryFallback';
import ScreenLayout from '../../../components/view/ScreenLayout';
import Typography from '../../../components/view/Typography';
import { spacing } from '../../../styles/theme';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';
import MessageComposer from './MessageComposer';
import MessageList from './MessageList';
import ThreadContext from './ThreadContext';
import useReadReceipt from './useReadReceipt';

const ThreadScreen = ({ route }) => {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const isStaffView = useMember().role === 'staff';
  const threadQuery = useThreadQuery(threadId);
  const messagesQuery = useMessagesQuery(threadId);
  const outbox = useMessageOutbox(threadId);
  const changeStatus = useChangeThreadStatus(threadId);
  const requestPermission = useRequestNotificationPermission();
  const listRef = useRef();
  const thread = threadQuery.data;
  useReadReceipt(
    threadId,
    thread?.unread_count,
    messagesQuery.data?.pages[0].items[0]?.id,
  );

  if (!thread || !messagesQuery.data) {
    const refetch = () =>
      Promise.all([threadQuery.refetch(), messagesQuery.refetch()]);
    return (
      <ScreenLayout title={t('support.thread.title')} isScrollable={false}>
        <View style={styles.fallback}>
          <QueryFallback
            query={{
              ...(threadQuery.isError ? threadQuery : messagesQuery),
              refetch,
            }}
          />
        </View>
      </ScreenLayout>
    );
  }

  const handleSend = body => {
    outbox.sendMessage(body);
    listRef.current.scrollToOffset({ offset: 0 });
    requestPermission();
  };

  const isClosed = thread.status === 'closed';
  const closeButton = !isClosed && (
    <LinkButton
      requiresNetwork
      icon="check"
      label={t('support.thread.close')}
      disabled={changeStatus.isPending}
      onPress={() => changeStatus.mutate('closed')}
    />
  );
  const closedState = (
    <>
      <Typography color="foregroundMuted" align="center">
        {t('support.thread.closed')}
      </Typography>
      <ActionButton
        requiresNetwork
        variant="secondary"
        label={t('support.thread.reopen')}
        isLoading={changeStatus.isPending}
        onPress={() => changeStatus.mutate('open')}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('support.thread.title')}
      headerAction={closeButton}
      subheader={<ThreadContext thread={thread} isStaffView={isStaffView} />}
      footer={
        <MessageComposer
          onSend={handleSend}
          replacement={isClosed && closedState}
        />
      }
      isScrollable={false}
    >
      <MessageList
        ref={listRef}
        query={messagesQuery}
        outbox={outbox}
        isStaffView={isStaffView}
        isAwaitingStaff={!isStaffView && thread.waiting_since_at !== null}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fallback: { flex: 1, overflow: 'hidden', padding: spacing.lg },
});

export default ThreadScreen;
