import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BareInput from '../../../components/form/BareInput';
import FieldMessage from '../../../components/form/FieldMessage';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import useIsOnline from '../../../hooks/useIsOnline';
import { palette, radius, spacing } from '../../../styles/theme';
import useMessageLengthError from './useMessageLengthError';

/** `replacement` is shown in place of an empty input, so closing a thread discards no draft. */
const MessageComposer = ({ onSend, replacement }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const lengthError = useMessageLengthError(text);
  const body = text.trim();

  if (replacement && body === '') {
    return replacement;
  }

  const handleSend = () => {
    setText('');
    onSend(body);
  };

  return (
    <>
      <Row align="flex-end">
        <BareInput
          multiline
          aria-label={t('support.message.label')}
          placeholder={t('support.message.placeholder')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          size={20}
          label={t('support.message.send')}
          disabled={body === '' || Boolean(lengthError) || !isOnline}
          onPress={handleSend}
          style={styles.sendButton}
        />
      </Row>
      <FieldMessage error={lengthError} />
      <DiscardGuard hasUnsavedInput={body !== ''} />
    </>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: spacing.md,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radius.card,
    backgroundColor: palette.canvas,
  },
  sendButton: { borderRadius: radius.round, backgroundColor: palette.accent },
});

export default MessageComposer;
