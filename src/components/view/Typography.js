import { Text } from 'react-native';
import { MAX_FONT_SCALE, palette, textStyles } from '../../styles/theme';

/** `variant` is a key of `textStyles`, and `color` a key of `palette`. */
const Typography = ({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      textStyles[variant],
      { color: palette[color], textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

export default Typography;
