import { useTranslation } from 'react-i18next';
import {
  useMember,
  useRequestIbanChange,
  useRequestIbanCode,
} from '../../../api/member';
import CodeEntryLayout from '../../../components/form/CodeEntryLayout';
import { showSuccessToast } from '../../../components/view/ToastHost';
import { formatIban } from '../../../utils/identifiers';

const IbanChangeCodeScreen = ({ navigation, route }) => {
  const { iban } = route.params;
  const { t } = useTranslation();
  const { email } = useMember();
  const requestCode = useRequestIbanCode();
  const requestChange = useRequestIbanChange();

  const handleRequested = () => {
    showSuccessToast(t('profile.iban.submitted'));
    navigation.popTo('Profile');
  };

  return (
    <CodeEntryLayout
      title={t('profile.iban.title')}
      email={email}
      subject={formatIban(iban)}
      submitLabel={t('profile.iban.confirm')}
      mutation={requestChange}
      onSubmit={code =>
        requestChange.mutate({ iban, code }, { onSuccess: handleRequested })
      }
      resendMutation={requestCode}
      resendVariables={iban}
    />
  );
};

export default IbanChangeCodeScreen;
