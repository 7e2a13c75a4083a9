import { StyleSheet, View } from 'react-native';
import { palette, radius, spacing } from '../../styles/theme';
import Touchable from './Touchable';

/** `gap` and `padding` are keys of `spacing`. With `onPress`, the whole card is a button. */
const Card = ({
  gap = 'md',
  padding = 'lg',
  isInverse,
  style,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        isInverse && styles.inverse,
        { gap: spacing[gap], padding: spacing[padding] },
        style,
      ]}
      {...containerProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: palette.surface, borderRadius: radius.card },
  inverse: { backgroundColor: palette.surfaceInverse },
});

export default Card;
