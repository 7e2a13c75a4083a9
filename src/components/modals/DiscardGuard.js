import {
  CommonActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationSheet from './ConfirmationSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before a screen with `hasUnsavedInput` closes: when the member goes back, or when a screen
 * above it, such as one that a notification opened, pops past it. It does not intercept the `popTo`
 * or `replace` that follows a save, by this screen or by the one named `savingRouteName`.
 */
const DiscardGuard = ({ hasUnsavedInput, savingRouteName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);

  const followsSave = ({ type, source }) =>
    !BACK_ACTION_TYPES.includes(type) &&
    navigation
      .getState()
      .routes.some(
        ({ key, name }) =>
          key === source && (key === routeKey || name === savingRouteName),
      );

  // With the blocked action's `source`, the guard of a screen that has just saved does not ask.
  const closeScreensAbove = source => {
    const state = navigation.getState();
    const index = state.routes.findIndex(({ key }) => key === routeKey);
    if (index < state.index) {
      const routes = state.routes.slice(0, index + 1);
      navigation.dispatch({
        ...CommonActions.reset({ ...state, index, routes }),
        source,
      });
    }
  };

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (followsSave(action)) {
      navigation.dispatch(action);
    } else {
      closeScreensAbove(action.source);
      setBlockedAction({ ...action, source: routeKey });
    }
  });

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction &&
    isFocused && (
      <ConfirmationSheet
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        cancelLabel={t('common.discard.keepEditing')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={handleDiscard}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
