import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Column from './Column';
import Touchable from './Touchable';
import Typography from './Typography';

/** A title and subtitle between two slots. With `onPress`, `trailing` defaults to a chevron. */
const ListRow = ({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  const chevron = containerProps.onPress && (
    <Icon name="chevron-right" size={22} color="accentForeground" />
  );
  return (
    <Container style={styles.row} {...containerProps}>
      {leading}
      <Column fill style={styles.text}>
        <Typography variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" color="foregroundMuted">
            {subtitle}
          </Typography>
        )}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { gap: 2 },
});

export default ListRow;
