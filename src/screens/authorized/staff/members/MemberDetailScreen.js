import { useTranslation } from 'react-i18next';
import {
  useDecisionHistoryQuery,
  useMemberDetailQuery,
} from '../../../../api/staff/members';
import Card from '../../../../components/view/Card';
import Divider from '../../../../components/view/Divider';
import LinkButton from '../../../../components/view/LinkButton';
import Notice from '../../../../components/view/Notice';
import QueryContent from '../../../../components/view/QueryContent';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import { isTradingStatus } from '../../../../utils/members';
import DecisionHistory from './DecisionHistory';
import MemberActivity from './MemberActivity';
import MemberSummary from './MemberSummary';
import PharmacyRecord from './PharmacyRecord';
import SuspensionAction from './SuspensionAction';

const MemberDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const detailQuery = useMemberDetailQuery(memberId);
  const historyQuery = useDecisionHistoryQuery(memberId);
  const status = detailQuery.data?.member.status;
  const hasTraded = isTradingStatus(status);

  return (
    <ScreenLayout
      title={t('staff.members.title')}
      headerAction={
        hasTraded && (
          <LinkButton
            label={t('staff.correction.open')}
            onPress={() =>
              navigation.navigate('StaffPharmacyCorrection', { memberId })
            }
          />
        )
      }
      onRefresh={() =>
        Promise.all([detailQuery.refetch(), historyQuery.refetch()])
      }
      footer={
        // The key closes the sheet when the status changes.
        hasTraded && <SuspensionAction key={status} detail={detailQuery.data} />
      }
    >
      <QueryContent query={detailQuery}>
        {({ member, record, activity }) => (
          <>
            {member.reject_reason !== null && (
              <Notice
                tone="error"
                icon="alert-circle"
                title={t('staff.reason.label')}
                message={member.reject_reason}
              />
            )}
            <Card>
              <MemberSummary isExpanded member={member} />
              {record && (
                <>
                  <Divider />
                  <PharmacyRecord member={member} record={record} />
                </>
              )}
            </Card>
            {hasTraded && (
              <Card>
                <MemberActivity activity={activity} />
              </Card>
            )}
            <DecisionHistory query={historyQuery} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
};

export default MemberDetailScreen;
