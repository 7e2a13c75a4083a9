import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceAdapters } from '../../device/DeviceAdaptersContext';
import { palette, radius, spacing } from '../../styles/theme';
import { parseBarcode } from '../../utils/gs1';
import BarcodeEntryForm from '../form/BarcodeEntryForm';
import Icon from '../icons/Icon';
import ActionButton from '../view/ActionButton';
import Column from '../view/Column';
import IconButton from '../view/IconButton';
import Notice from '../view/Notice';
import Row from '../view/Row';
import Typography from '../view/Typography';

// The camera reports a code on every frame. It counts again once it was out of view this long.
const RESCAN_DELAY_MS = 1500;

/**
 * Open while it is mounted. `onScan` receives `{ gtin, serial, batch, expiryDate }`, of which only
 * `gtin` is always set. It closes after one scan unless `isContinuous`. `children` appear below
 * the camera.
 */
const ScannerModal = ({ onScan, onClose, isContinuous, children }) => {
  const { t } = useTranslation();
  const { BarcodeScanner } = useDeviceAdapters();
  const insets = useSafeAreaInsets();
  const [cameraError, setCameraError] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  const [isUnrecognized, setIsUnrecognized] = useState(false);
  const lastSeenTimes = useRef(new Map());
  const isFinished = useRef(false);
  const isCameraActive = !isTyping && !cameraError;

  const reportBarcode = barcode => {
    if (!isContinuous) {
      isFinished.current = true;
      onClose();
    }
    onScan(barcode);
  };

  const handleCameraScan = text => {
    const lastSeenTime = lastSeenTimes.current.get(text) ?? -Infinity;
    lastSeenTimes.current.set(text, Date.now());
    if (isFinished.current || Date.now() - lastSeenTime < RESCAN_DELAY_MS) {
      return;
    }
    const barcode = parseBarcode(text);
    setIsUnrecognized(barcode === null);
    if (barcode) {
      reportBarcode(barcode);
    }
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('device.scanner.title')}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <Column fill>
            <Typography variant="title" role="heading">
              {t('device.scanner.title')}
            </Typography>
          </Column>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <View style={styles.viewport}>
          {isCameraActive ? (
            <>
              <BarcodeScanner
                onScan={handleCameraScan}
                onError={setCameraError}
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.viewfinder} />
            </>
          ) : (
            <Icon
              name={cameraError ? 'camera-off-outline' : 'barcode'}
              size={56}
              color="foregroundInverseMuted"
            />
          )}
        </View>
        <Column
          gap="md"
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
          {cameraError && (
            <Notice
              tone="warning"
              message={
                cameraError.code === 'permission_denied'
                  ? t('device.scanner.permissionDenied')
                  : t('device.scanner.unavailable')
              }
            />
          )}
          {isCameraActive ? (
            <Typography
              color={isUnrecognized ? 'statusError' : 'foregroundMuted'}
              align="center"
              aria-live="polite"
            >
              {isUnrecognized
                ? t('device.scanner.unrecognized')
                : t('device.scanner.instruction')}
            </Typography>
          ) : (
            <BarcodeEntryForm onSubmit={reportBarcode} />
          )}
          {!cameraError && (
            <ActionButton
              variant="secondary"
              icon={isTyping ? 'barcode-scan' : 'keyboard-outline'}
              label={
                isTyping
                  ? t('device.scanner.useCamera')
                  : t('device.scanner.typeBarcode')
              }
              onPress={() => setIsTyping(!isTyping)}
            />
          )}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.surfaceInverse,
  },
  viewfinder: {
    width: 260,
    height: 200,
    maxHeight: '80%',
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: palette.accent,
    pointerEvents: 'none',
  },
  panel: { padding: spacing.lg },
});

export default ScannerModal;
