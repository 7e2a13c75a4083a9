import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HOME_QUERY, useHomeQuery } from '../../../api/home';
import ActionButton from '../../../components/view/ActionButton';
import LinkButton from '../../../components/view/LinkButton';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SectionHeading from '../../../components/view/SectionHeading';
import { spacing } from '../../../styles/theme';
import EmptyMarket from '../offers/EmptyMarket';
import OfferCard from '../offers/OfferCard';
import ShoppingListCard from '../shoppingList/ShoppingListCard';
import CategoryShortcuts from './CategoryShortcuts';
import HomeHeader from './HomeHeader';
import PendingActionCard from './PendingActionCard';

const OfferFeedScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useHomeQuery();

  // A tab stays mounted, and no event reports other members' new offers.
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {
          queryKey: HOME_QUERY.queryKey,
          predicate: homeQuery => homeQuery.isStale(),
        },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  const openAllOffers = () => navigation.navigate('Search', { sort: 'newest' });

  const renderOffers = offers => (
    <>
      <CategoryShortcuts />
      <View style={styles.heading}>
        <SectionHeading
          title={t('home.recentOffers')}
          action={<LinkButton label={t('home.all')} onPress={openAllOffers} />}
        />
      </View>
      {offers.map(offer => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      <ActionButton
        variant="secondary"
        label={t('offers.browse')}
        onPress={openAllOffers}
      />
    </>
  );

  return (
    <ScreenLayout header={<HomeHeader />} onRefresh={query.refetch}>
      <QueryContent query={query} placeholderShape="productList">
        {({ pending_actions: actions, recent_offers: offers }) => (
          <>
            {actions.length > 0 && <PendingActionCard actions={actions} />}
            <ShoppingListCard />
            {offers.length > 0 ? renderOffers(offers) : <EmptyMarket />}
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  // The link's touch area overlaps the screen's own spacing.
  heading: { marginVertical: -spacing.sm },
});

export default OfferFeedScreen;
