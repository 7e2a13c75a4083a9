import Column from '../../../../components/view/Column';
import Row from '../../../../components/view/Row';
import Typography from '../../../../components/view/Typography';

/** The first row of a queue's card. An expanded card shows its whole title. */
const ItemSummary = ({ leading, title, subtitle, trailing, isExpanded }) => (
  <Row gap="md">
    {leading}
    <Column fill>
      <Typography
        variant={isExpanded ? 'heading' : 'bodyStrong'}
        role={isExpanded ? 'heading' : undefined}
        numberOfLines={isExpanded ? undefined : 2}
      >
        {title}
      </Typography>
      <Typography variant="caption" color="foregroundMuted">
        {subtitle}
      </Typography>
    </Column>
    {trailing}
  </Row>
);

export default ItemSummary;
