import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../../styles/theme';
import Typography from './Typography';

/** `tone` is a key of `tones`. */
const StatusChip = ({ label, tone = 'neutral' }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Typography variant="captionStrong" color={color}>
        {label}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
});

export default StatusChip;
