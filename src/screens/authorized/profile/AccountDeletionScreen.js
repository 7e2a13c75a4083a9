import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteAccount,
  useDeletionBlockersQuery,
} from '../../../api/member';
import IconTile from '../../../components/icons/IconTile';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import ListRow from '../../../components/view/ListRow';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SectionHeading from '../../../components/view/SectionHeading';
import DeletionBlockersCard from './DeletionBlockersCard';

const CONSEQUENCES = [
  { name: 'personalData', icon: 'account-remove', tone: 'error' },
  { name: 'content', icon: 'tag-remove', tone: 'error' },
  { name: 'records', icon: 'archive', tone: 'info' },
];

const AccountDeletionScreen = () => {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockersQuery();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = Object.values(blockersQuery.data ?? {}).some(
    count => count > 0,
  );

  const footer = blockersQuery.data && (
    <ActionButton
      requiresNetwork
      variant="danger"
      label={t('profile.deletion.action')}
      disabled={isBlocked}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <ScreenLayout
      title={t('profile.deletion.title')}
      footer={footer}
      onRefresh={blockersQuery.refetch}
    >
      <QueryContent query={blockersQuery}>
        {blockers => (
          <>
            {isBlocked && <DeletionBlockersCard blockers={blockers} />}
            <Card gap="lg">
              <SectionHeading title={t('profile.deletion.heading')} />
              {CONSEQUENCES.map(({ name, icon, tone }) => (
                <ListRow
                  key={name}
                  leading={<IconTile name={icon} tone={tone} />}
                  title={t(`profile.deletion.consequences.${name}`)}
                  subtitle={t(`profile.deletion.details.${name}`)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryContent>
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('profile.deletion.confirmTitle')}
          message={t('profile.deletion.confirmMessage')}
          confirmLabel={t('profile.deletion.confirm')}
          mutation={deleteAccount}
          onConfirm={deleteAccount.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default AccountDeletionScreen;
