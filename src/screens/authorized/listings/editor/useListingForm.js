import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveListing } from '../../../../api/listings';
import { INLINE_ERROR } from '../../../../api/queries';
import { showErrorToast } from '../../../../components/view/ToastHost';
import useFormatters from '../../../../hooks/useFormatters';
import useValidatedForm from '../../../../hooks/useValidatedForm';
import useRequestNotificationPermission from '../../notifications/useRequestNotificationPermission';
import showSavedToast from '../showSavedToast';
import createListingSchema from './listingSchema';
import { formatListing, NEW_LISTING_VALUES, parseTerms } from './listingValues';

/** The editor's form. `save(status)` validates, sends, and leaves the screen on success. */
const useListingForm = (currentListing, configuration) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestPermission = useRequestNotificationPermission();
  const formatters = useFormatters();
  // A refetch must not move the stock that the seller saw, or a save would undo a sale.
  const [listing, setListing] = useState(currentListing);
  const form = useValidatedForm(
    createListingSchema(t, configuration.min_shelf_life_days, listing),
    listing ? formatListing(listing, formatters) : NEW_LISTING_VALUES,
  );
  const mutation = useSaveListing({ meta: INLINE_ERROR });
  const { watch, trigger, getFieldState } = form;

  // Rules span fields, so changing one field can resolve another's error.
  useEffect(() => {
    const subscription = watch(values => {
      const invalidNames = Object.keys(values).filter(
        name => getFieldState(name).invalid,
      );
      if (invalidNames.length > 0) {
        trigger(invalidNames);
      }
    });
    return subscription.unsubscribe;
  }, [watch, trigger, getFieldState]);

  const buildRequest = ({ product, status, ...values }) => {
    const body = { ...parseTerms(values), status: status ?? undefined };
    if (listing) {
      const expected = { expected_qty_available: listing.qty_available };
      return { offerId: listing.id, ...body, ...expected };
    }
    return product.id
      ? { ...body, product_id: product.id }
      : { ...body, new_product: product };
  };

  const handleSuccess = savedListing => {
    showSavedToast(savedListing);
    navigation.popTo('Tabs', { screen: 'Selling' });
    if (savedListing.status !== 'draft') {
      requestPermission();
    }
  };

  const handleError = error => {
    if (error.code === 'stale_qty') {
      setListing({ ...listing, qty_available: error.details.qty_available });
    }
    form.showFieldErrors(error);
    showErrorToast(error);
  };

  const save = status => {
    form.setValue('status', status);
    return form.handleSubmit(values =>
      mutation.mutate(buildRequest(values), {
        onSuccess: handleSuccess,
        onError: handleError,
      }),
    )();
  };

  return { form, mutation, save };
};

export default useListingForm;
