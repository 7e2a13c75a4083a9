import OfferDetailScreen from './OfferDetailScreen';
import OfferSearchScreen from './OfferSearchScreen';
import SellerScreen from './SellerScreen';

export default {
  Search: OfferSearchScreen,
  OfferDetail: OfferDetailScreen,
  SellerPage: SellerScreen,
};
