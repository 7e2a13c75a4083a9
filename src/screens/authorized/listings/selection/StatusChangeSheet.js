import { useTranslation } from 'react-i18next';
import { useChangeListingStatuses } from '../../../../api/listings';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';
import useRequestNotificationPermission from '../../notifications/useRequestNotificationPermission';

/** `action` is "pause", "resume" or "delete". */
const StatusChangeSheet = ({ action, offerIds, onResult, onClose }) => {
  const { t } = useTranslation();
  const mutation = useChangeListingStatuses();
  const requestNotificationPermission = useRequestNotificationPermission();

  const handleSuccess = result => {
    onResult(result);
    if (action === 'resume' && result.applied_count > 0) {
      requestNotificationPermission();
    }
  };

  return (
    <ConfirmationSheet
      isDestructive={action === 'delete'}
      title={t(`listings.selection.titles.${action}`, {
        total: offerIds.length,
      })}
      message={t(`listings.confirmations.${action}`)}
      confirmLabel={t(`listings.actions.${action}`)}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          { offer_ids: offerIds, action },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    />
  );
};

export default StatusChangeSheet;
