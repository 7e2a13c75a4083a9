import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import Icon from '../icons/Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
const IconButton = ({
  icon,
  label,
  color,
  size = 24,
  style,
  children,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, touchableProps.disabled && styles.disabled, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={size} color={color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});

export default IconButton;
