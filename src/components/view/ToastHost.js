import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../api/RequestError';
import { palette, radius, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Column from './Column';
import Row from './Row';
import Typography from './Typography';

const ERROR_VISIBILITY_MS = 6000;

const renderToast = ({ type, text1 }) => (
  <Row
    gap="md"
    role="alert"
    style={[styles.toast, type === 'error' && styles.error]}
  >
    <Icon
      name={type === 'error' ? 'alert-circle' : 'check-circle'}
      color="foregroundInverse"
    />
    <Column fill>
      <Typography variant="bodyStrong" color="foregroundInverse">
        {text1}
      </Typography>
    </Column>
  </Row>
);

const TOAST_CONFIG = { success: renderToast, error: renderToast };

const showToast = options => {
  Toast.show(options);
  // VoiceOver and TalkBack do not announce a view for its alert role.
  AccessibilityInfo.announceForAccessibility(options.text1);
};

export const showSuccessToast = message =>
  showToast({ type: 'success', text1: message });

export const showErrorToast = error =>
  showToast({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: ERROR_VISIBILITY_MS,
  });

const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    topOffset={useSafeAreaInsets().top + spacing.sm}
  />
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.surfaceInverse,
  },
  error: { backgroundColor: palette.statusError },
});

export default ToastHost;
