import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationSheet from './ConfirmationSheet';

/**
 * Asks before the member goes back from a screen with `hasUnsavedInput`. Leaving through
 * `popTo`, `replace` or `reset`, as a screen does after it saved, is not intercepted.
 */
const DiscardGuard = ({ hasUnsavedInput }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmationSheet
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={handleDiscard}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
