import { Text } from 'react-native';
import { MAX_FONT_SCALE, palette, textStyles } from '../../styles/theme';
import { addBreakOpportunities, joinUnits } from '../../utils/text';

/** `variant` is a key of `textStyles`, and `color` a key of `palette`. */
const Typography = ({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  children,
  ...textProps
}) => {
  // Neither the clipboard nor a screen reader gets the characters that control line breaks.
  const content =
    typeof children === 'string' && !textProps.selectable
      ? addBreakOpportunities(joinUnits(children))
      : children;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: palette[color], textAlign: align },
        style,
      ]}
      aria-label={content === children ? undefined : children}
      {...textProps}
    >
      {content}
    </Text>
  );
};

export default Typography;
