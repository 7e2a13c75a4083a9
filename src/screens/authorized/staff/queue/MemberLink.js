import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../../components/view/ListRow';
import Monogram from '../../../../components/view/Monogram';

/** Opens the member who owns `pharmacy`. `relation` says how it relates to the item. */
const MemberLink = ({ pharmacy, relation }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Monogram name={pharmacy.name} size={36} />}
      title={pharmacy.name}
      subtitle={`${relation} · ${pharmacy.city}`}
      onPress={() =>
        navigation.push('StaffMember', { memberId: pharmacy.member_id })
      }
    />
  );
};

export default MemberLink;
