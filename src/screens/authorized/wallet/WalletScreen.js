import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../api/member';
import { useWallet } from '../../../api/wallet';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import PagedList from '../../../components/view/PagedList';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { spacing } from '../../../styles/theme';
import PayoutRow from './PayoutRow';
import PayoutSheet from './PayoutSheet';
import { getPayoutState } from './PayoutStatusChip';
import WalletOverview from './WalletOverview';

const WalletScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const canCreateListing = useMember().status === 'approved';
  const { wallet, query } = useWallet();
  const [selectedId, setSelectedId] = useState(null);
  const payouts = query.data?.pages.flatMap(page => page.items) ?? [];
  const selectedPayout = payouts.find(payout => payout.id === selectedId);

  const renderPayout = ({ item: payout, index }) => (
    <PayoutRow
      payout={payout}
      state={getPayoutState(payout, wallet.hold_reason)}
      isFirst={index === 0}
      isLast={index === payouts.length - 1}
      onPress={() => setSelectedId(payout.id)}
    />
  );

  return (
    <ScreenLayout
      title={t('wallet.title')}
      isScrollable={false}
      headerAction={
        <LinkButton
          label={t('statements.title')}
          onPress={() => navigation.navigate('Statement')}
        />
      }
    >
      <PagedList
        query={query}
        placeholderShape="detail"
        header={
          wallet && (
            <WalletOverview wallet={wallet} hasPayouts={payouts.length > 0} />
          )
        }
        emptyState={
          <EmptyState
            icon="wallet"
            title={t('wallet.empty.title')}
            message={t('wallet.empty.message')}
            actionLabel={t('wallet.empty.action')}
            onAction={
              canCreateListing
                ? () => navigation.navigate('ListingEditor')
                : undefined
            }
          />
        }
        renderItem={renderPayout}
        contentContainerStyle={styles.content}
      />
      {selectedPayout && (
        <PayoutSheet
          payout={selectedPayout}
          state={getPayoutState(selectedPayout, wallet.hold_reason)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});

export default WalletScreen;
