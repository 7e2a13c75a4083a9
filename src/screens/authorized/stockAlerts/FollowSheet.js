import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useFollowedProductsQuery,
  useFollowProducts,
  useUnfollowProduct,
} from '../../../api/stockAlerts';
import BottomSheet from '../../../components/modals/BottomSheet';
import ActionButton from '../../../components/view/ActionButton';
import LinkButton from '../../../components/view/LinkButton';
import OfflineReason from '../../../components/view/OfflineReason';
import ProductRow from '../../../components/view/ProductRow';
import QueryFallback from '../../../components/view/QueryFallback';
import { showSuccessToast } from '../../../components/view/ToastHost';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import useValidatedForm from '../../../hooks/useValidatedForm';
import { createPriceSchema, parseKurus } from '../../../utils/fieldSchemas';
import PriceField from '../listings/editor/PriceField';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';

const createFormSchema = t =>
  z.object({
    maxPrice: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(createPriceSchema(t).nullable()),
  });

/** `maxPrices` is the data of `useFollowedProductsQuery`. */
const FollowForm = ({ products, maxPrices, onClose }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const follow = useFollowProducts();
  const unfollow = useUnfollowProduct();
  const requestNotificationPermission = useRequestNotificationPermission();
  const isSingle = products.length === 1;
  const maxPriceKurus = isSingle ? maxPrices[products[0].id] : undefined;
  const isFollowed = maxPriceKurus !== undefined;
  const form = useValidatedForm(createFormSchema(t), {
    maxPrice: maxPriceKurus ? formatKurus(maxPriceKurus) : '',
  });

  const closeWithToast = message => {
    onClose();
    showSuccessToast(message);
  };

  const handleSubmit = form.handleSubmit(({ maxPrice }) => {
    unfollow.reset();
    const body = { product_ids: products.map(({ id }) => id) };
    if (isSingle) {
      body.max_unit_price_kurus = maxPrice && parseKurus(maxPrice);
    }
    follow.mutate(body, {
      onSuccess: () => {
        closeWithToast(t('stockAlerts.sheet.saved'));
        requestNotificationPermission();
      },
    });
  });

  const handleUnfollow = () => {
    follow.reset();
    unfollow.mutate(products[0].id, {
      onSuccess: () => closeWithToast(t('stockAlerts.sheet.removed')),
    });
  };

  const footer = (
    <>
      <ActionButton
        requiresNetwork
        label={
          isFollowed
            ? t('stockAlerts.sheet.save')
            : t('stockAlerts.sheet.submit', { count: products.length })
        }
        isLoading={follow.isPending}
        disabled={unfollow.isPending}
        onPress={handleSubmit}
      />
      {isFollowed && (
        <LinkButton
          requiresNetwork
          icon="bell-off-outline"
          color="statusError"
          label={t('stockAlerts.sheet.unfollow')}
          disabled={follow.isPending || unfollow.isPending}
          onPress={handleUnfollow}
        />
      )}
      <OfflineReason />
    </>
  );

  return (
    <BottomSheet
      title={t('stockAlerts.sheet.title')}
      error={follow.error ?? unfollow.error}
      footer={footer}
      onClose={onClose}
    >
      <Typography color="foregroundMuted">
        {t('stockAlerts.sheet.message', { count: products.length })}
      </Typography>
      {products.map(product => (
        <ProductRow key={product.id} product={product} />
      ))}
      {isSingle && (
        <PriceField
          control={form.control}
          name="maxPrice"
          label={t('stockAlerts.sheet.maxPrice')}
          placeholder={t('stockAlerts.card.anyPrice')}
          hint={t('stockAlerts.sheet.maxPriceHint')}
          onSubmitEditing={handleSubmit}
        />
      )}
    </BottomSheet>
  );
};

/**
 * Follows `products` (1 to 100 ProductSummary objects). For a single product it also sets the
 * maximum price, and edits or removes an existing alert.
 */
const FollowSheet = ({ products, onClose }) => {
  const { t } = useTranslation();
  const query = useFollowedProductsQuery();

  return query.data ? (
    <FollowForm products={products} maxPrices={query.data} onClose={onClose} />
  ) : (
    <BottomSheet title={t('stockAlerts.sheet.title')} onClose={onClose}>
      <QueryFallback query={query} placeholderShape="sheetList" />
    </BottomSheet>
  );
};

export default FollowSheet;
