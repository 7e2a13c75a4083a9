import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  palette,
  radius,
  spacing,
} from '../../styles/theme';
import Icon from '../icons/Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const DOUBLE_TAP_MS = 400;

const VARIANTS = {
  primary: {
    color: 'foreground',
    backgroundColor: palette.accent,
    borderColor: palette.accent,
  },
  secondary: {
    color: 'foreground',
    backgroundColor: palette.surface,
    borderColor: palette.outline,
  },
  danger: {
    color: 'foregroundInverse',
    backgroundColor: palette.statusError,
    borderColor: palette.statusError,
  },
  disabled: {
    color: 'foregroundMuted',
    backgroundColor: palette.divider,
    borderColor: palette.divider,
  },
};

/** With `requiresNetwork`, it is disabled offline. With `fill`, it shares a Row's width. */
const ActionButton = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  requiresNetwork,
  fill,
  ...touchableProps
}) => {
  const { t } = useTranslation();
  const isBlockedOffline = !useIsOnline() && requiresNetwork;
  const isDisabled = Boolean(disabled || isBlockedOffline);
  const { color, ...surfaceStyle } =
    VARIANTS[isDisabled ? 'disabled' : variant];
  const lastPressTime = useRef(0);

  // `isLoading` arrives one render after the first tap, too late to stop a double tap.
  const handlePress = () => {
    if (Date.now() - lastPressTime.current > DOUBLE_TAP_MS) {
      lastPressTime.current = Date.now();
      onPress();
    }
  };

  return (
    <Touchable
      onPress={handlePress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      accessibilityHint={
        isBlockedOffline ? t('common.offline.action') : undefined
      }
      style={[
        styles.button,
        surfaceStyle,
        isCompact && styles.compact,
        fill && styles.fill,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={palette[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Typography
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
});

export default ActionButton;
