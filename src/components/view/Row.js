import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';

/** `gap` is a key of `spacing`. */
const Row = ({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...viewProps
}) => (
  <View
    style={[
      styles.row,
      wrap && styles.wrap,
      { gap: spacing[gap], alignItems: align, justifyContent: justify },
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
