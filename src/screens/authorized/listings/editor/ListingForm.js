import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DiscardGuard from '../../../../components/modals/DiscardGuard';
import ActionButton from '../../../../components/view/ActionButton';
import Column from '../../../../components/view/Column';
import LinkButton from '../../../../components/view/LinkButton';
import Notice from '../../../../components/view/Notice';
import Row from '../../../../components/view/Row';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import SectionHeading from '../../../../components/view/SectionHeading';
import ExpiryPricingSection from './ExpiryPricingSection';
import NetPriceNotice from './NetPriceNotice';
import ProductField from './ProductField';
import ProductSummary from './ProductSummary';
import StockFields from './StockFields';
import TierFields from './TierFields';
import useListingForm from './useListingForm';

/** Returns the footer's buttons, the main one last. A null `status` keeps the listing's own. */
const listSaveActions = listing => {
  const publish = { name: 'publish', status: 'active' };
  const save = { name: 'save', status: null };
  if (!listing || listing.status === 'draft') {
    return [{ name: 'saveDraft', status: listing ? null : 'draft' }, publish];
  }
  const canResume =
    listing.status === 'paused' &&
    !['product_review', 'product_restricted'].includes(listing.pause_reason);
  return canResume ? [save, publish] : [save];
};

const ListingForm = ({ title, listing, configuration, shouldScan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, mutation, save } = useListingForm(listing, configuration);
  const { control } = form;
  const duplicateId = mutation.error?.details?.offer_id;
  const actions = listSaveActions(listing);

  const footer = (
    <Row gap="md" align="stretch">
      {actions.map(({ name, status }, index) => (
        <ActionButton
          key={name}
          fill
          requiresNetwork
          variant={index === actions.length - 1 ? 'primary' : 'secondary'}
          label={t(`listings.actions.${name}`)}
          isLoading={
            mutation.isPending && (mutation.variables.status ?? null) === status
          }
          disabled={mutation.isPending}
          onPress={() => save(status)}
        />
      ))}
    </Row>
  );

  return (
    <ScreenLayout isSurface title={title} footer={footer}>
      {listing?.pause_reason && (
        <Notice
          tone="warning"
          icon="pause-circle"
          message={t(`listings.pauseReasons.${listing.pause_reason}`)}
        />
      )}
      {listing ? (
        <ProductSummary product={listing.product} />
      ) : (
        <ProductField form={form} shouldScan={shouldScan} />
      )}
      <StockFields
        form={form}
        minShelfLifeDays={configuration.min_shelf_life_days}
      />
      {duplicateId && (
        <LinkButton
          icon="open-in-app"
          label={t('listings.editor.openDuplicate')}
          onPress={() =>
            navigation.replace('ListingEditor', { offerId: duplicateId })
          }
        />
      )}
      <Column gap="sm">
        <SectionHeading hasMarker title={t('listings.tiers.title')} />
        <TierFields control={control} />
      </Column>
      <NetPriceNotice control={control} configuration={configuration} />
      <ExpiryPricingSection control={control} />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </ScreenLayout>
  );
};

export default ListingForm;
