import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDeleteListing, useSaveListing } from '../../../api/listings';
import { INLINE_ERROR } from '../../../api/queries';
import Icon from '../../../components/icons/Icon';
import BottomSheet from '../../../components/modals/BottomSheet';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import Column from '../../../components/view/Column';
import ListRow from '../../../components/view/ListRow';
import OfflineReason from '../../../components/view/OfflineReason';
import { showSuccessToast } from '../../../components/view/ToastHost';
import Typography from '../../../components/view/Typography';
import useIsOnline from '../../../hooks/useIsOnline';
import { palette } from '../../../styles/theme';
import useRequestNotificationPermission from '../notifications/useRequestNotificationPermission';
import showSavedToast from './showSavedToast';

const MenuRow = ({ icon, label, color, disabled, isLoading, onPress }) => {
  const rowColor = disabled ? 'foregroundMuted' : color;
  return (
    <ListRow
      title={label}
      titleColor={rowColor}
      leading={<Icon name={icon} size={22} color={rowColor} />}
      trailing={isLoading ? <ActivityIndicator color={palette.accent} /> : null}
      disabled={disabled || isLoading}
      onPress={onPress}
    />
  );
};

const getStatusAction = ({ status, pause_reason: pauseReason }) => {
  if (status === 'draft') {
    return { name: 'publish', icon: 'play-circle-outline', status: 'active' };
  }
  return status === 'paused' && pauseReason !== 'product_review'
    ? { name: 'resume', icon: 'play-circle-outline', status: 'active' }
    : { name: 'pause', icon: 'pause-circle-outline', status: 'paused' };
};

const ListingMenuSheet = ({ listing, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  const saveListing = useSaveListing({ meta: INLINE_ERROR });
  const deleteListing = useDeleteListing();
  const requestNotificationPermission = useRequestNotificationPermission();
  const statusAction = getStatusAction(listing);

  const openScreen = screenName => {
    onClose();
    navigation.navigate(screenName, { offerId: listing.id });
  };

  const handleStatusChange = () =>
    saveListing.mutate(
      { offerId: listing.id, status: statusAction.status },
      {
        onSuccess: savedListing => {
          onClose();
          showSavedToast(savedListing);
          if (statusAction.status === 'active') {
            requestNotificationPermission();
          }
        },
      },
    );

  const handleDelete = () =>
    deleteListing.mutate(listing.id, {
      onSuccess: () => {
        onClose();
        showSuccessToast(t('listings.deleted'));
      },
    });

  if (isDeleting) {
    return (
      <ConfirmationSheet
        isDestructive
        title={t('listings.menu.deleteTitle')}
        message={t('listings.confirmations.delete')}
        confirmLabel={t('listings.actions.delete')}
        mutation={deleteListing}
        onConfirm={handleDelete}
        onClose={() => setIsDeleting(false)}
      >
        <Typography variant="bodyStrong">{listing.product.name}</Typography>
      </ConfirmationSheet>
    );
  }

  return (
    <BottomSheet
      title={t('listings.menu.title')}
      onClose={onClose}
      error={saveListing.error}
    >
      <Typography color="foregroundMuted">{listing.product.name}</Typography>
      <Column gap="xs">
        <MenuRow
          icon="pencil-outline"
          label={t('listings.menu.edit')}
          onPress={() => openScreen('ListingEditor')}
        />
        {listing.status === 'active' && (
          <MenuRow
            icon="eye-outline"
            label={t('listings.menu.preview')}
            onPress={() => openScreen('OfferDetail')}
          />
        )}
        <MenuRow
          icon={statusAction.icon}
          label={t(`listings.actions.${statusAction.name}`)}
          disabled={!isOnline}
          isLoading={saveListing.isPending}
          onPress={handleStatusChange}
        />
        <MenuRow
          icon="trash-can-outline"
          label={t('listings.actions.delete')}
          color="statusError"
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      </Column>
      <OfflineReason />
    </BottomSheet>
  );
};

export default ListingMenuSheet;
