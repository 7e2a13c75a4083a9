import { useTranslation } from 'react-i18next';
import AmountRow from '../../../components/view/AmountRow';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';

/** `amountKurus` is null while the carriers give no quote. */
const ShippingRow = ({ label, amountKurus }) => {
  const { t } = useTranslation();
  return amountKurus === null ? (
    <Row justify="space-between" wrap>
      <Typography color="foregroundMuted">{label}</Typography>
      <Typography color="foregroundMuted">{t('cart.noQuote')}</Typography>
    </Row>
  ) : (
    <AmountRow label={label} amountKurus={amountKurus} />
  );
};

export default ShippingRow;
