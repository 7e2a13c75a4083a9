import { useTranslation } from 'react-i18next';
import { useConfigurationQuery } from '../../../../api/configuration';
import { useListingQuery } from '../../../../api/listings';
import QueryFallback from '../../../../components/view/QueryFallback';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import ListingForm from './ListingForm';

const ListingEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { offerId, shouldScan } = route.params ?? {};
  const configurationQuery = useConfigurationQuery();
  const listingQuery = useListingQuery(offerId);
  const title = offerId ? t('listings.editor.title') : t('listings.newListing');

  const pendingQuery = [offerId && listingQuery, configurationQuery].find(
    query => query && query.data === undefined,
  );
  if (pendingQuery) {
    return (
      <ScreenLayout title={title}>
        <QueryFallback query={pendingQuery} placeholderShape="detail" />
      </ScreenLayout>
    );
  }

  return (
    <ListingForm
      key={offerId}
      title={title}
      listing={listingQuery.data}
      configuration={configurationQuery.data}
      shouldScan={shouldScan}
    />
  );
};

export default ListingEditorScreen;
