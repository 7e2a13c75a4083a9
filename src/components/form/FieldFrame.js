import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, palette, radius, spacing } from '../../styles/theme';
import Column from '../view/Column';
import Typography from '../view/Typography';
import FieldMessage from './FieldMessage';

/** The outline, floating label and message of a field. It belongs on a white surface. */
const FieldFrame = ({
  label,
  error,
  hint,
  isFocused,
  isInvalid = Boolean(error),
  fill,
  children,
}) => (
  <Column gap="xs" fill={fill} style={styles.field}>
    <View
      style={[
        styles.outline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
      <Typography
        aria-hidden
        variant="caption"
        color="foregroundMuted"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
    <FieldMessage error={error} hint={hint} />
  </Column>
);

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm },
  outline: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.statusError },
  label: {
    position: 'absolute',
    top: -1,
    transform: [{ translateY: '-50%' }],
    left: 10,
    maxWidth: '88%',
    paddingHorizontal: spacing.xs,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
});

export default FieldFrame;
