import { useTranslation } from 'react-i18next';
import { useRequestCode, useSignIn } from '../../api/auth';
import CodeEntryLayout from '../../components/form/CodeEntryLayout';

const SignInCodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const signIn = useSignIn();

  return (
    <CodeEntryLayout
      title={t('auth.code.title')}
      email={email}
      submitLabel={t('auth.code.submit')}
      mutation={signIn}
      onSubmit={code => signIn.mutate({ email, code })}
      resendMutation={requestCode}
      resendVariables={email}
    />
  );
};

export default SignInCodeScreen;
