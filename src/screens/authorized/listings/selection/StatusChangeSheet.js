import { useTranslation } from 'react-i18next';
import { useChangeListingStatuses } from '../../../../api/listings';
import ConfirmationSheet from '../../../../components/modals/ConfirmationSheet';

/** `action` is "pause", "resume" or "delete". */
const StatusChangeSheet = ({ action, offerIds, onResult, onClose }) => {
  const { t } = useTranslation();
  const mutation = useChangeListingStatuses();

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
          { onSuccess: onResult },
        )
      }
      onClose={onClose}
    />
  );
};

export default StatusChangeSheet;
