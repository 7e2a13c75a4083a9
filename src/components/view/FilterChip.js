import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/** Pass `role="radio"` for one choice of several; by default it is a button that opens a filter. */
const FilterChip = ({
  label,
  icon,
  isSelected = false,
  role = 'button',
  ...touchableProps
}) => {
  const color = isSelected ? 'accentForeground' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Typography variant="bodyStrong" color={color}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selected: {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
});

export default FilterChip;
