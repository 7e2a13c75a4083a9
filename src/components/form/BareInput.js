import { StyleSheet, TextInput } from 'react-native';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  palette,
  textStyles,
} from '../../styles/theme';

/** A TextInput in the app's type. Its parent draws the outline and the focus state. */
const BareInput = ({ style, ...inputProps }) => (
  <TextInput
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    placeholderTextColor={palette.foregroundMuted}
    cursorColor={palette.accentForeground}
    style={[styles.input, style]}
    {...inputProps}
  />
);

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: palette.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default BareInput;
