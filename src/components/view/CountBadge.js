import { StyleSheet, View } from 'react-native';
import { palette, radius, spacing } from '../../styles/theme';
import Typography from './Typography';

const MAX_COUNT = 99;

const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.badge, style]}>
      <Typography
        variant="captionStrong"
        color="foregroundInverse"
        align="center"
        allowFontScaling={false}
      >
        {Math.min(count, MAX_COUNT)}
      </Typography>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: palette.statusError,
  },
});

export default CountBadge;
