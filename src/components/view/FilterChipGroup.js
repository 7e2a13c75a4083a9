import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';

/** FilterChips with `role="radio"`, on as many lines as they need. */
const FilterChipGroup = viewProps => (
  <View role="radiogroup" style={styles.group} {...viewProps} />
);

const styles = StyleSheet.create({
  // A chip's touch target already includes the gap between lines.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default FilterChipGroup;
