import { StyleSheet, View } from 'react-native';
import Typography from '../../../components/view/Typography';
import { palette, radius, spacing } from '../../../styles/theme';

const MAX_COUNT = 99;

/** With `isOverlay`, it sits on the top right corner of an IconButton. */
const UnreadBadge = ({ count, isOverlay }) =>
  count > 0 && (
    <View aria-hidden style={[styles.badge, isOverlay && styles.overlay]}>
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
  overlay: { position: 'absolute', top: spacing.xs, right: 2 },
});

export default UnreadBadge;
