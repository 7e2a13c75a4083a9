import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/RequestError';
import Column from '../../../components/view/Column';
import LinkButton from '../../../components/view/LinkButton';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing, tones } from '../../../styles/theme';

/** `message` is a row of `createMessageRows`; only an outgoing one has `status` and `error`. */
const MessageBubble = ({ message, senderName, onRetry, onDiscard }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hasFailed = message.status === 'error';

  return (
    <Column gap="xs" align={message.isOwn ? 'flex-end' : 'flex-start'}>
      <Column
        gap="xs"
        style={[
          styles.bubble,
          message.isOwn ? styles.own : styles.received,
          hasFailed && styles.failed,
        ]}
      >
        {senderName && (
          <Typography variant="captionStrong" color="accentForeground">
            {senderName}
          </Typography>
        )}
        <Typography selectable variant="input">
          {message.body}
        </Typography>
        <Typography variant="caption" color="foregroundMuted" align="right">
          {message.status === 'pending'
            ? t('support.message.sending')
            : formatDate(message.created_at, 'time')}
        </Typography>
      </Column>
      {hasFailed && (
        <Column align="flex-end" style={styles.failure}>
          <Typography
            role="alert"
            variant="caption"
            color="statusError"
            align="right"
          >
            {t('support.message.failed', {
              reason: message.error
                ? getErrorMessage(message.error)
                : t('support.message.interrupted'),
            })}
          </Typography>
          <Row gap="lg">
            <LinkButton
              color="foregroundMuted"
              label={t('support.message.discard')}
              onPress={onDiscard}
            />
            <LinkButton
              requiresNetwork
              icon="refresh"
              label={t('support.message.retry')}
              onPress={onRetry}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  own: {
    borderBottomRightRadius: spacing.xs,
    backgroundColor: palette.accentSoft,
  },
  received: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: palette.surface,
  },
  failed: {
    borderWidth: 1,
    borderColor: palette.statusError,
    backgroundColor: tones.error.backgroundColor,
  },
  failure: { maxWidth: '84%' },
});

export default MessageBubble;
