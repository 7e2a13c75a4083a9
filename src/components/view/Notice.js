import { StyleSheet } from 'react-native';
import { palette, radius, spacing, tones } from '../../styles/theme';
import Icon from '../icons/Icon';
import Column from './Column';
import Row from './Row';
import Typography from './Typography';

/** A tinted message. `tone` is a key of `tones`; `action` is a button at its end. */
const Notice = ({
  tone = 'info',
  icon = 'information',
  title,
  message,
  action,
}) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor },
        tone === 'neutral' && styles.outlined,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <Column fill>
        {Boolean(title) && (
          <Typography variant="bodyStrong" color={color}>
            {title}
          </Typography>
        )}
        {Boolean(message) && <Typography color={color}>{message}</Typography>}
      </Column>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.card },
  // The neutral tint is almost the canvas colour.
  outlined: { borderWidth: 1, borderColor: palette.outline },
});

export default Notice;
