import { useTranslation } from 'react-i18next';
import Card from '../../../components/view/Card';
import Divider from '../../../components/view/Divider';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import useFormatters from '../../../hooks/useFormatters';
import usePendingLabel from './usePendingLabel';

const maskIban = iban => `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;

const BalanceCard = ({ wallet }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const pendingLabel = usePendingLabel(wallet.pending_date, 'weekday');

  return (
    <Card isInverse>
      <LabeledValue
        isInverse
        fill={false}
        variant="display"
        color="accentOnInverse"
        label={pendingLabel}
        value={formatKurus(wallet.pending_kurus)}
      />
      <Divider isInverse />
      <Row align="flex-start">
        <LabeledValue
          isInverse
          label={t('wallet.held')}
          value={formatKurus(wallet.held_kurus)}
        />
        <LabeledValue
          isInverse
          label={t('wallet.account')}
          value={maskIban(wallet.iban)}
        />
      </Row>
    </Card>
  );
};

export default BalanceCard;
