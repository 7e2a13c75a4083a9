import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../../api/wallet';
import Icon from '../../../components/icons/Icon';
import Card from '../../../components/view/Card';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import usePendingLabel from './usePendingLabel';

const UNKNOWN_AMOUNT = '—';

/** Opens the Wallet, which explains why the amounts are unknown if they failed to load. */
const WalletSummaryCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKurus } = useFormatters();
  const { wallet } = useWallet();
  const pendingLabel = usePendingLabel(wallet?.pending_date, 'day');

  return (
    <Card isInverse onPress={() => navigation.navigate('Wallet')}>
      <Row justify="space-between">
        <Typography variant="bodyStrong" color="foregroundInverse">
          {t('wallet.title')}
        </Typography>
        <Icon name="chevron-right" size={22} color="accent" />
      </Row>
      <Row align="flex-end">
        <LabeledValue
          isInverse
          variant="price"
          label={t('wallet.held')}
          value={wallet ? formatKurus(wallet.held_kurus) : UNKNOWN_AMOUNT}
        />
        <LabeledValue
          isInverse
          variant="price"
          color="accentOnInverse"
          label={pendingLabel}
          value={wallet ? formatKurus(wallet.pending_kurus) : UNKNOWN_AMOUNT}
        />
      </Row>
    </Card>
  );
};

export default WalletSummaryCard;
