import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCartQuantity } from '../../../api/cart';
import { useMember } from '../../../api/member';
import { useOfferQuery } from '../../../api/offers';
import ActionButton from '../../../components/view/ActionButton';
import EmptyState from '../../../components/view/EmptyState';
import Notice from '../../../components/view/Notice';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import FollowButton from '../stockAlerts/FollowButton';
import ComparisonSheet from './ComparisonSheet';
import OfferProductCard from './OfferProductCard';
import OfferSellerCard from './OfferSellerCard';
import PurchaseFooter from './PurchaseFooter';
import TierTable from './TierTable';

/** Route parameters: `offerId`, and optionally the initial `qty`. */
const OfferDetailScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const query = useOfferQuery(params.offerId);
  const cartQty = useCartQuantity(params.offerId);
  const [chosenQty, setChosenQty] = useState(params.qty);
  const [isComparing, setIsComparing] = useState(false);
  const { offer, competing_offer_count: competingOfferCount } =
    query.data ?? {};
  const isOwn = useMember().pharmacy.id === offer?.seller.id;
  const isOnMarket = offer?.status === 'active';
  const canBuy = isOnMarket && !isOwn;
  const requestedQty = chosenQty ?? Math.max(cartQty, 1);
  const qty = canBuy
    ? Math.min(requestedQty, offer.qty_available)
    : requestedQty;

  const openComparison = () => {
    Keyboard.dismiss();
    setIsComparing(true);
  };

  const renderFooter = () => {
    if (canBuy) {
      return (
        <PurchaseFooter
          offer={offer}
          qty={qty}
          cartQty={cartQty}
          onChangeQty={setChosenQty}
          onRefusal={() => {
            query.refetch();
          }}
        />
      );
    }
    if (isOwn) {
      return (
        <ActionButton
          label={t('offers.detail.edit')}
          requiresNetwork
          onPress={() =>
            navigation.navigate('ListingEditor', { offerId: offer.id })
          }
        />
      );
    }
    return (
      competingOfferCount > 0 && (
        <ActionButton
          label={t('offers.detail.showOthers')}
          requiresNetwork
          onPress={openComparison}
        />
      )
    );
  };

  const renderOffer = () => (
    <>
      {!isOnMarket && (
        <Notice
          tone="warning"
          message={
            offer.status === 'sold_out'
              ? t('offers.detail.soldOut')
              : t('offers.detail.unavailable')
          }
        />
      )}
      {isOnMarket && isOwn && <Notice message={t('offers.detail.own')} />}
      <OfferProductCard offer={offer} />
      <TierTable
        offer={offer}
        qty={qty}
        onChangeQty={canBuy ? setChosenQty : undefined}
      />
      <OfferSellerCard
        seller={offer.seller}
        competingOfferCount={competingOfferCount}
        onCompare={openComparison}
      />
      {isComparing && (
        <ComparisonSheet
          offer={offer}
          qty={qty}
          onSelect={offerId => navigation.push('OfferDetail', { offerId, qty })}
          onClose={() => setIsComparing(false)}
        />
      )}
    </>
  );

  const renderRemoval = () => (
    <EmptyState
      icon="tag-off-outline"
      tone="neutral"
      title={t('offers.detail.removed')}
      message={t('offers.detail.removedHint')}
      actionLabel={t('offers.browse')}
      onAction={() => navigation.replace('Search')}
    />
  );

  return (
    <ScreenLayout
      title={t('offers.detail.title')}
      headerAction={offer && !isOwn && <FollowButton product={offer.product} />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {offer ? renderOffer : renderRemoval}
      </QueryContent>
    </ScreenLayout>
  );
};

export default OfferDetailScreen;
