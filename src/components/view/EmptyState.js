import { StyleSheet, View } from 'react-native';
import { palette, radius, spacing } from '../../styles/theme';
import IconTile from '../icons/IconTile';
import ShelfIllustration from '../icons/ShelfIllustration';
import ActionButton from './ActionButton';
import Typography from './Typography';

/** A picture, a sentence and one action. `icon` and `tone` style the picture's badge. */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  isActionLoading,
}) => (
  <View style={styles.container}>
    <View style={styles.picture}>
      <ShelfIllustration packageCount={3} packageSpacing={56} height={84} />
      <View style={styles.badge}>
        <IconTile name={icon} tone={tone} size={44} />
      </View>
    </View>
    <Typography variant="heading" align="center">
      {title}
    </Typography>
    {Boolean(message) && (
      <Typography color="foregroundMuted" align="center">
        {message}
      </Typography>
    )}
    {onAction && (
      <View style={styles.action}>
        <ActionButton
          label={actionLabel}
          onPress={onAction}
          isLoading={isActionLoading}
        />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  picture: {
    width: 208,
    padding: spacing.lg,
    marginBottom: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: palette.accentSoft,
  },
  badge: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.lg,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
  action: { minWidth: 208, marginTop: spacing.md },
});

export default EmptyState;
