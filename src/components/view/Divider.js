import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';

const Divider = ({ isInverse }) => (
  <View style={[styles.divider, isInverse && styles.inverse]} />
);

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: palette.divider },
  inverse: { backgroundColor: palette.dividerInverse },
});

export default Divider;
