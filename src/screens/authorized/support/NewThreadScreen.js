import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/member';
import { useCreateThread } from '../../../api/support';
import TextField from '../../../components/form/TextField';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { isTradingStatus } from '../../../utils/members';
import { createIdempotencyKey } from '../../../utils/text';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';
import OrderAttachmentField from './OrderAttachmentField';
import useMessageLengthError from './useMessageLengthError';

const NewThreadScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const canAttachOrder = isTradingStatus(useMember().status);
  const createThread = useCreateThread();
  const requestPermission = useRequestNotificationPermission();
  const inputRef = useRef();
  const [text, setText] = useState('');
  const [orderId, setOrderId] = useState(route.params?.orderId ?? null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const body = text.trim();
  const lengthError = useMessageLengthError(text);
  const error = body === '' ? t('support.newThread.required') : lengthError;

  const handleCreated = thread => {
    navigation.replace('Thread', { threadId: thread.id });
    requestPermission();
  };

  const handleSubmit = () => {
    setHasSubmitted(true);
    if (error) {
      inputRef.current.focus();
      return;
    }
    // Repeating a failed request with its key cannot start a second thread.
    const previous = createThread.variables;
    const isRetry = previous?.body === body && previous.order_id === orderId;
    createThread.mutate(
      isRetry
        ? previous
        : { body, order_id: orderId, idempotency_key: createIdempotencyKey() },
      { onSuccess: handleCreated },
    );
  };

  return (
    <ScreenLayout
      isSurface
      title={t('support.newThread.title')}
      footer={
        <ActionButton
          requiresNetwork
          label={t('support.message.send')}
          isLoading={createThread.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <Notice icon="face-agent" message={t('support.newThread.introduction')} />
      <TextField
        multiline
        ref={inputRef}
        label={t('support.message.label')}
        placeholder={t('support.newThread.placeholder')}
        hint={t('support.newThread.hint')}
        error={hasSubmitted ? error : lengthError}
        value={text}
        onChangeText={setText}
      />
      {canAttachOrder && (
        <OrderAttachmentField orderId={orderId} onChange={setOrderId} />
      )}
      <DiscardGuard hasUnsavedInput={body !== ''} />
    </ScreenLayout>
  );
};

export default NewThreadScreen;
