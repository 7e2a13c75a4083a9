import useFormatters from '../../hooks/useFormatters';
import Column from './Column';
import Row from './Row';
import Typography from './Typography';

const AmountRow = ({ label, amountKurus, isTotal }) => {
  const { formatKurus } = useFormatters();
  return (
    <Row>
      <Column fill>
        <Typography
          variant={isTotal ? 'heading' : 'body'}
          color={isTotal ? 'foreground' : 'foregroundMuted'}
        >
          {label}
        </Typography>
      </Column>
      <Typography variant={isTotal ? 'price' : 'bodyStrong'}>
        {formatKurus(amountKurus)}
      </Typography>
    </Row>
  );
};

export default AmountRow;
