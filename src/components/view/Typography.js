import { Text } from 'react-native';
import { MAX_FONT_SCALE, palette, textStyles } from '../../styles/theme';
import { addBreakOpportunities } from '../../utils/text';

/** `variant` is a key of `textStyles`, and `color` a key of `palette`. */
const Typography = ({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  children,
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
  >
    {/* A copy of selectable text would include the zero-width spaces. */}
    {typeof children === 'string' && !textProps.selectable
      ? addBreakOpportunities(children)
      : children}
  </Text>
);

export default Typography;
