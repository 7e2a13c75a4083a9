import { StyleSheet } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const LinkButton = ({
  label,
  icon,
  color = 'accentForeground',
  disabled,
  requiresNetwork,
  style,
  ...touchableProps
}) => {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (requiresNetwork && !isOnline));
  const labelColor = isDisabled ? 'foregroundMuted' : color;
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.link, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <Typography variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});

export default LinkButton;
