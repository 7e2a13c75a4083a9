import { useTranslation } from 'react-i18next';
import ActionButton from '../view/ActionButton';
import OfflineReason from '../view/OfflineReason';
import Row from '../view/Row';
import Typography from '../view/Typography';
import BottomSheet from './BottomSheet';

/** Asks before an irreversible action. `mutation` supplies the loading and error states. */
const ConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  isDestructive,
  mutation,
  requiresNetwork = Boolean(mutation),
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();

  const handleClose = () => {
    if (!mutation?.isPending) {
      mutation?.reset();
      onClose();
    }
  };

  const footer = (
    <>
      <Row gap="md" align="stretch">
        <ActionButton
          fill
          variant="secondary"
          label={t('common.cancel')}
          onPress={handleClose}
        />
        <ActionButton
          fill
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={mutation?.isPending}
          requiresNetwork={requiresNetwork}
          onPress={onConfirm}
        />
      </Row>
      {requiresNetwork && <OfflineReason />}
    </>
  );

  return (
    <BottomSheet
      title={title}
      onClose={handleClose}
      error={mutation?.error}
      footer={footer}
    >
      {Boolean(message) && (
        <Typography color="foregroundMuted">{message}</Typography>
      )}
      {children}
    </BottomSheet>
  );
};

export default ConfirmationSheet;
