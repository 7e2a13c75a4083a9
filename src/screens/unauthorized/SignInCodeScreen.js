import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode, useSignIn } from '../../api/auth';
import { getErrorMessage } from '../../api/RequestError';
import ResendCodeButton from '../../components/form/ResendCodeButton';
import VerificationCodeField, {
  CODE_LENGTH,
} from '../../components/form/VerificationCodeField';
import IconTile from '../../components/icons/IconTile';
import ActionButton from '../../components/view/ActionButton';
import Column from '../../components/view/Column';
import ScreenLayout from '../../components/view/ScreenLayout';
import Typography from '../../components/view/Typography';

const SignInCodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const requestCode = useRequestCode();
  const signIn = useSignIn();

  const handleCodeChange = nextCode => {
    if (nextCode === code || signIn.isPending) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === CODE_LENGTH) {
      signIn.mutate({ email, code: nextCode });
    }
  };

  const footer = (
    <ActionButton
      requiresNetwork
      label={t('auth.code.submit')}
      disabled={code.length < CODE_LENGTH}
      isLoading={signIn.isPending}
      onPress={() => signIn.mutate({ email, code })}
    />
  );

  return (
    <ScreenLayout isSurface title={t('auth.code.title')} footer={footer}>
      <Column gap="xl">
        <Column gap="sm" align="center">
          <IconTile name="email-fast" size={64} />
          <Typography variant="title">{t('auth.code.heading')}</Typography>
          <Typography color="foregroundMuted" align="center">
            {t('auth.code.sentTo', { email })}
          </Typography>
        </Column>
        <VerificationCodeField
          label={t('auth.code.label')}
          value={code}
          onChange={handleCodeChange}
          error={signIn.error && getErrorMessage(signIn.error)}
        />
      </Column>
      <ResendCodeButton
        mutation={requestCode}
        variables={email}
        onSent={() => handleCodeChange('')}
      />
    </ScreenLayout>
  );
};

export default SignInCodeScreen;
