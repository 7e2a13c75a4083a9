import LookupScreen from './LookupScreen';
import MemberDetailScreen from './members/MemberDetailScreen';
import PharmacyCorrectionScreen from './members/PharmacyCorrectionScreen';

export default {
  StaffLookup: LookupScreen,
  StaffMember: MemberDetailScreen,
  StaffPharmacyCorrection: PharmacyCorrectionScreen,
};
