import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../styles/theme';
import Icon from './Icon';

/** An icon in a tinted circle. `tone` is a key of `tones`. */
const IconTile = ({ name, tone = 'warning', size = 36 }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

export default IconTile;
