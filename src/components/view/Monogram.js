import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../styles/theme';
import { createMonogram } from '../../utils/text';
import Typography from './Typography';

const TONES = [tones.delivered, tones.info, tones.success, tones.warning];

/** A pharmacy's initials, in a colour that its name selects. */
const Monogram = ({ name, size = 40 }) => {
  const { color, backgroundColor } =
    TONES[(name.length + name.charCodeAt(0)) % TONES.length];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Typography
        variant={size > 48 ? 'titleStrong' : 'bodyStrong'}
        color={color}
        allowFontScaling={false}
      >
        {createMonogram(name)}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

export default Monogram;
