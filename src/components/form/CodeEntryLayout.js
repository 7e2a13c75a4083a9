import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/RequestError';
import IconTile from '../icons/IconTile';
import ActionButton from '../view/ActionButton';
import Column from '../view/Column';
import ScreenLayout from '../view/ScreenLayout';
import Typography from '../view/Typography';
import ResendCodeButton from './ResendCodeButton';
import VerificationCodeField, { CODE_LENGTH } from './VerificationCodeField';

/**
 * A screen that asks for the code mailed to `email`, and calls `onSubmit` once it is complete.
 * `mutation` supplies the loading and error states. `subject` is what the code confirms.
 */
const CodeEntryLayout = ({
  title,
  email,
  subject,
  submitLabel,
  mutation,
  onSubmit,
  resendMutation,
  resendVariables,
}) => {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  const handleCodeChange = nextCode => {
    if (nextCode === code || mutation.isPending) {
      return;
    }
    setCode(nextCode);
    mutation.reset();
    if (nextCode.length === CODE_LENGTH) {
      onSubmit(nextCode);
    }
  };

  const footer = (
    <ActionButton
      requiresNetwork
      label={submitLabel}
      disabled={code.length < CODE_LENGTH}
      isLoading={mutation.isPending}
      onPress={() => onSubmit(code)}
    />
  );

  return (
    <ScreenLayout isSurface title={title} footer={footer}>
      <Column gap="xl">
        <Column gap="sm" align="center">
          <IconTile name="email-fast" size={64} />
          <Typography variant="title">{t('auth.code.heading')}</Typography>
          <Typography color="foregroundMuted" align="center">
            {t('auth.code.sentTo', { email })}
          </Typography>
          {Boolean(subject) && (
            <Typography variant="bodyStrong" align="center">
              {subject}
            </Typography>
          )}
        </Column>
        <VerificationCodeField
          label={t('auth.code.label')}
          value={code}
          onChange={handleCodeChange}
          error={mutation.error && getErrorMessage(mutation.error)}
        />
      </Column>
      <ResendCodeButton
        mutation={resendMutation}
        variables={resendVariables}
        onSent={() => handleCodeChange('')}
      />
    </ScreenLayout>
  );
};

export default CodeEntryLayout;
