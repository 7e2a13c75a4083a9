import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { palette, radius, spacing } from '../../styles/theme';
import Column from '../view/Column';
import IconButton from '../view/IconButton';
import Row from '../view/Row';
import Typography from '../view/Typography';

/** An upload in progress. `progress` is 0 to 1. */
const AttachmentProgress = ({ fileName, progress, onCancel }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const percent = Math.round(progress * 100);

  return (
    <Row style={styles.container}>
      <Column
        fill
        gap="sm"
        accessible
        role="progressbar"
        aria-label={t('profile.attachments.uploading', { name: fileName })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Row>
          <Column fill>
            <Typography
              variant="bodyStrong"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {fileName}
            </Typography>
          </Column>
          <Typography variant="caption" color="foregroundMuted">
            {formatPercent(percent)}
          </Typography>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Column>
      <IconButton
        icon="close"
        label={t('profile.attachments.cancel')}
        onPress={onCancel}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  container: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: palette.canvas,
  },
  track: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  bar: { height: 6, backgroundColor: palette.accent },
});

export default AttachmentProgress;
