import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../styles/theme';
import Touchable from './Touchable';
import Typography from './Typography';

/** `options` is a list of `{ value, label }`. Pass it as ScreenLayout's `subheader`. */
const SegmentedTabs = ({ options, value, onChange }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.tabs}
    contentContainerStyle={styles.content}
  >
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.tab, isSelected && styles.selectedTab]}
        >
          <Typography
            variant={isSelected ? 'heading' : 'input'}
            color={isSelected ? 'accentForeground' : 'foregroundMuted'}
          >
            {option.label}
          </Typography>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 3,
    borderBottomColor: palette.surface,
  },
  selectedTab: { borderBottomColor: palette.accent },
});

export default SegmentedTabs;
