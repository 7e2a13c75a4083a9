import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../../api/member';

/** Returns a function that opens Orders or Support: a tab if approved, otherwise a stack screen. */
const useOpenSection = () => {
  const navigation = useNavigation();
  const { status } = useMember();

  return name =>
    status === 'approved'
      ? navigation.popTo('Tabs', { screen: name })
      : navigation.navigate(name);
};

export default useOpenSection;
