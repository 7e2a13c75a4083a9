import { Pressable, StyleSheet } from 'react-native';
import useReducedMotion from '../../hooks/useReducedMotion';

/** A button that shows its pressed state. `onPress` is called without the event. */
const Touchable = ({ onPress, style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.95 }] },
});

export default Touchable;
