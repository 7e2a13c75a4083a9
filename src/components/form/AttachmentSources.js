import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JPEG_TYPE, PDF_TYPE } from '../../api/uploads';
import { useDeviceAdapters } from '../../device/DeviceAdaptersContext';
import useIsOnline from '../../hooks/useIsOnline';
import { palette, radius, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Row from '../view/Row';
import Touchable from '../view/Touchable';
import Typography from '../view/Typography';

const ICONS = {
  files: 'file-document-outline',
  gallery: 'image-outline',
  camera: 'camera-outline',
};

/** A button per source of files. `onSelect` receives the function that opens its picker. */
const AttachmentSources = ({ acceptsPdf, isInvalid, onSelect }) => {
  const { t } = useTranslation();
  const { filePicker } = useDeviceAdapters();
  const isOnline = useIsOnline();
  const color = isOnline ? 'accentForeground' : 'foregroundMuted';
  const pickers = {
    ...(acceptsPdf && {
      files: () => filePicker.pickDocument([PDF_TYPE, JPEG_TYPE]),
    }),
    gallery: () => filePicker.pickPhoto(),
    camera: () => filePicker.takePhoto(),
  };

  return (
    <Row align="stretch">
      {Object.entries(pickers).map(([source, pickFile]) => (
        <Touchable
          key={source}
          disabled={!isOnline}
          onPress={() => onSelect(pickFile)}
          style={[
            styles.source,
            isInvalid && styles.invalid,
            !isOnline && styles.disabled,
          ]}
        >
          <Icon name={ICONS[source]} size={24} color={color} />
          <Typography variant="bodyStrong" color={color} align="center">
            {t(`profile.attachments.sources.${source}`)}
          </Typography>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  source: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    borderRadius: radius.card,
    backgroundColor: palette.accentTint,
  },
  invalid: { borderColor: palette.statusError },
  disabled: { borderColor: palette.outline, backgroundColor: palette.canvas },
});

export default AttachmentSources;
