import LookupScreen from './LookupScreen';
import MemberDetailScreen from './members/MemberDetailScreen';

export default {
  StaffLookup: LookupScreen,
  StaffMember: MemberDetailScreen,
};
