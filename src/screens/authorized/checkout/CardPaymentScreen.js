import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/view/EmptyState';
import ScreenLayout from '../../../components/view/ScreenLayout';
import StatusChip from '../../../components/view/StatusChip';
import Typography from '../../../components/view/Typography';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import useSecondsUntil from '../../../hooks/useSecondsUntil';
import { palette, spacing } from '../../../styles/theme';
import { formatCountdown } from '../../../utils/dates';
import { isAwaitingCard } from './checkoutState';
import useCheckoutResult from './useCheckoutResult';

const CountdownChip = ({ expiresAt }) => {
  const { t } = useTranslation();
  const time = formatCountdown(useSecondsUntil(expiresAt));
  return (
    <StatusChip tone="info" label={t('checkout.card.timeLeft', { time })} />
  );
};

const CardPage = ({ url }) => {
  const { t } = useTranslation();
  const { HostedPageView } = useDeviceAdapters();
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  const handleRetry = () => {
    setIsLoading(true);
    setHasFailed(false);
  };

  return hasFailed ? (
    <EmptyState
      icon="credit-card-off-outline"
      tone="error"
      title={t('checkout.card.failedTitle')}
      message={t('checkout.card.failedMessage')}
      actionLabel={t('common.retry')}
      onAction={handleRetry}
    />
  ) : (
    <>
      <HostedPageView
        url={url}
        onLoadEnd={() => setIsLoading(false)}
        onError={() => setHasFailed(true)}
        style={styles.page}
      />
      {isLoading && (
        <View style={styles.loading}>
          <ActivityIndicator
            size="large"
            color={palette.accent}
            aria-label={t('common.loading')}
          />
          <Typography color="foregroundMuted" align="center">
            {t('checkout.card.loading')}
          </Typography>
        </View>
      )}
    </>
  );
};

/** Shows the provider's page. The result comes from the server's status, never from the page. */
const CardPaymentScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const checkout = useCheckoutResult(route.params.checkoutId).data;
  const isPageOpen = Boolean(checkout) && isAwaitingCard(checkout);
  const hasFailed =
    Boolean(checkout) && !isPageOpen && checkout.status !== 'paid';

  useEffect(() => {
    // goBack closes the top screen, which a notification may have opened above this one.
    if (hasFailed && isFocused) {
      navigation.goBack();
    }
  }, [hasFailed, isFocused, navigation]);

  return (
    <ScreenLayout
      title={t('checkout.card.title')}
      isScrollable={false}
      headerAction={
        isPageOpen && <CountdownChip expiresAt={checkout.expires_at} />
      }
    >
      {isPageOpen && <CardPage url={checkout.attempt.hosted_page_url} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    pointerEvents: 'none',
  },
});

export default CardPaymentScreen;
