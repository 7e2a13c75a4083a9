import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import LinkButton from '../view/LinkButton';
import { showSuccessToast } from '../view/ToastHost';

const RESEND_DELAY_MS = 60 * 1000;

/** Counts down, then offers to run `mutation` with `variables` for a new code. */
const ResendCodeButton = ({ mutation, variables, onSent }) => {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useSecondsUntil(sentAt + RESEND_DELAY_MS);

  const handleSent = () => {
    setSentAt(Date.now());
    showSuccessToast(t('auth.code.resent'));
    onSent();
  };

  return (
    <LinkButton
      requiresNetwork
      disabled={seconds > 0 || mutation.isPending}
      label={
        seconds > 0
          ? t('auth.code.resendIn', { seconds })
          : t('auth.code.resend')
      }
      onPress={() => mutation.mutate(variables, { onSuccess: handleSent })}
    />
  );
};

export default ResendCodeButton;
