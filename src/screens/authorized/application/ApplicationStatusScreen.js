import { useTranslation } from 'react-i18next';
import { useMemberQuery } from '../../../api/member';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import AccountHeaderActions from '../profile/AccountHeaderActions';
import PharmacyCard from '../profile/PharmacyCard';
import SupportRow from '../profile/SupportRow';
import ApplicationFormScreen from './ApplicationFormScreen';
import ApplicationSteps from './ApplicationSteps';

/** The start screen of a member without approval: the form, then the review's state. */
const ApplicationStatusScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: member, refetch } = useMemberQuery();
  const { pharmacy } = member;
  const isRejected = member.status === 'rejected';
  const openForm = () => navigation.navigate('ApplicationForm');

  if (!pharmacy) {
    return (
      <ApplicationFormScreen
        navigation={navigation}
        headerAction={<AccountHeaderActions hasSupportButton />}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('application.title')}
      headerAction={<AccountHeaderActions />}
      onRefresh={refetch}
      footer={
        isRejected && (
          <ActionButton
            requiresNetwork
            label={t('application.rejected.action')}
            onPress={openForm}
          />
        )
      }
    >
      {isRejected ? (
        <>
          <EmptyState
            icon="file-alert"
            tone="error"
            title={t('application.rejected.title')}
            message={t('application.rejected.message')}
          />
          <Notice
            tone="error"
            icon="alert-circle"
            title={t('application.rejected.reason')}
            message={member.reject_reason}
          />
        </>
      ) : (
        <>
          <EmptyState
            icon="clock"
            title={t('application.pending.title')}
            message={t('application.pending.message')}
          />
          <ApplicationSteps submittedAt={pharmacy.submitted_at} />
        </>
      )}
      <Card>
        <SupportRow />
      </Card>
      <PharmacyCard
        hasIban
        title={pharmacy.name}
        pharmacy={pharmacy}
        action={
          !isRejected && (
            <LinkButton
              label={t('application.pending.edit')}
              onPress={openForm}
            />
          )
        }
      />
    </ScreenLayout>
  );
};

export default ApplicationStatusScreen;
