import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../../components/view/Column';
import Notice from '../../../components/view/Notice';
import SectionHeading from '../../../components/view/SectionHeading';
import useFormatters from '../../../hooks/useFormatters';
import { spacing } from '../../../styles/theme';
import BalanceCard from './BalanceCard';
import EarningsChart from './EarningsChart';

/** Everything above the payout history. */
const WalletOverview = ({ wallet, hasPayouts }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const hasEarnings = wallet.monthly_earnings.some(
    entry => entry.amount_kurus > 0,
  );

  return (
    <Column gap="md" style={styles.overview}>
      <BalanceCard wallet={wallet} />
      {wallet.hold_reason && (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={t('wallet.hold.title')}
          message={t(`wallet.hold.reason.${wallet.hold_reason}`)}
        />
      )}
      {wallet.delayed_kurus > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert"
          title={t('wallet.delayed.title', {
            amount: formatKurus(wallet.delayed_kurus),
          })}
          message={t('wallet.delayed.message')}
        />
      )}
      {hasEarnings && <EarningsChart earnings={wallet.monthly_earnings} />}
      {hasPayouts && <SectionHeading title={t('wallet.payouts')} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  overview: { paddingBottom: spacing.md },
});

export default WalletOverview;
