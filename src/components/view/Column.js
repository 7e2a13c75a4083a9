import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';

/** `gap` is a key of `spacing`. With `fill`, it takes the free space and lets its text wrap. */
const Column = ({ gap, align, fill, style, ...viewProps }) => (
  <View
    style={[
      fill && styles.fill,
      { gap: spacing[gap], alignItems: align },
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Column;
