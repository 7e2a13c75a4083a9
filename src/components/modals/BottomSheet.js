import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/RequestError';
import { palette, radius, spacing } from '../../styles/theme';
import Column from '../view/Column';
import FadeInView from '../view/FadeInView';
import IconButton from '../view/IconButton';
import Notice from '../view/Notice';
import Row from '../view/Row';
import Typography from '../view/Typography';

/**
 * Open while it is mounted. iOS presents one Modal per parent, and dismisses one at a time: render
 * a second sheet among this one's children if it returns here, and instead of this one if both
 * would close together. A sheet covers toasts: give its mutation `meta: INLINE_ERROR` and pass
 * the mutation's `error`.
 */
const BottomSheet = ({
  title,
  onClose,
  error,
  footer,
  isScrollable = true,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // A tap outside is also how people hide the keyboard, which must not discard what they typed.
  const handleBackdropPress = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <FadeInView
          distance={48}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Column fill>
              <Typography variant="title" role="heading">
                {title}
              </Typography>
            </Column>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {Boolean(footer || error) && (
            <View style={styles.content}>
              {error && (
                <Notice
                  tone="error"
                  icon="alert-circle"
                  message={getErrorMessage(error)}
                />
              )}
              {footer}
            </View>
          )}
        </FadeInView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});

export default BottomSheet;
