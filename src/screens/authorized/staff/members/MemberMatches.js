import { useNavigation } from '@react-navigation/native';
import { useStaffListQuery } from '../../../../api/staff/queues';
import Card from '../../../../components/view/Card';
import PagedList from '../../../../components/view/PagedList';
import NoMatches from '../queue/NoMatches';
import MemberSummary from './MemberSummary';

const MemberMatches = ({ searchText }) => {
  const navigation = useNavigation();
  const query = useStaffListQuery('members', searchText);

  const renderMember = ({ item: member }) => (
    <Card
      onPress={() => navigation.push('StaffMember', { memberId: member.id })}
    >
      <MemberSummary member={member} />
    </Card>
  );

  return (
    <PagedList
      query={query}
      renderItem={renderMember}
      emptyState={<NoMatches />}
    />
  );
};

export default MemberMatches;
