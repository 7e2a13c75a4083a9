import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';

/** A row that scrolls sideways to the screen's edges. Its parent has the gutter as padding. */
const HorizontalScroller = ({ ref, children }) => (
  <ScrollView
    ref={ref}
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default HorizontalScroller;
