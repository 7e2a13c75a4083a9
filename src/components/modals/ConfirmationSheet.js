import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../view/ActionButton';
import OfflineReason from '../view/OfflineReason';
import Row from '../view/Row';
import Typography from '../view/Typography';
import BottomSheet from './BottomSheet';

const QuestionSheet = ({
  message,
  cancelLabel,
  cancelButton,
  confirmLabel,
  isDestructive,
  isLoading,
  requiresNetwork,
  onConfirm,
  children,
  ...sheetProps
}) => {
  const footer = (
    <>
      <Row gap="md" align="stretch">
        {cancelButton ?? (
          <ActionButton
            fill
            variant="secondary"
            label={cancelLabel}
            onPress={sheetProps.onClose}
          />
        )}
        <ActionButton
          fill
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          requiresNetwork={requiresNetwork}
          onPress={onConfirm}
        />
      </Row>
      {requiresNetwork && <OfflineReason />}
    </>
  );

  return (
    <BottomSheet footer={footer} {...sheetProps}>
      {Boolean(message) && (
        <Typography color="foregroundMuted">{message}</Typography>
      )}
      {children}
    </BottomSheet>
  );
};

/**
 * Asks before an irreversible action. `mutation` supplies the loading and error states. With
 * `hasUnsavedInput`, closing first asks in place of `children`, so their state belongs in the caller.
 * `cancelButton` replaces the default one.
 */
const ConfirmationSheet = ({
  mutation,
  requiresNetwork = Boolean(mutation),
  hasUnsavedInput,
  onClose,
  ...questionProps
}) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const closeSheet = () => {
    mutation?.reset();
    onClose();
  };

  const handleClose = () => {
    if (mutation?.isPending) {
      return;
    }
    if (hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
  };

  // Both branches render the same Modal, so iOS has no second one to present.
  return isConfirmingDiscard ? (
    <QuestionSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      cancelLabel={t('common.discard.keepEditing')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={closeSheet}
      onClose={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    <QuestionSheet
      cancelLabel={t('common.cancel')}
      error={mutation?.error}
      isLoading={mutation?.isPending}
      requiresNetwork={requiresNetwork}
      onClose={handleClose}
      {...questionProps}
    />
  );
};

export default ConfirmationSheet;
