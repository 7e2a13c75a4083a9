import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../../api/auth';
import IconTile from '../../../components/icons/IconTile';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import ListRow from '../../../components/view/ListRow';

const SignOutRow = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile name="logout" tone="neutral" />}
        title={t('profile.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmLabel={t('profile.signOut.confirm')}
          mutation={signOut}
          requiresNetwork={false}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default SignOutRow;
