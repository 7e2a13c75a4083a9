import Column from './Column';
import Typography from './Typography';

/** A label over a value. Several in a Row form a grid. */
const LabeledValue = ({
  label,
  value,
  variant = 'bodyStrong',
  isInverse,
  color = isInverse ? 'foregroundInverse' : 'foreground',
  fill = true,
}) => (
  <Column gap="xs" fill={fill}>
    <Typography
      variant="caption"
      color={isInverse ? 'foregroundInverseMuted' : 'foregroundMuted'}
    >
      {label}
    </Typography>
    <Typography variant={variant} color={color}>
      {value}
    </Typography>
  </Column>
);

export default LabeledValue;
