import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import useReducedMotion from '../../hooks/useReducedMotion';
import { TRANSITION_MS } from '../../styles/theme';

/** Fades in and rises by `distance` when it mounts. */
const FadeInView = ({ distance = 12, style, ...viewProps }) => {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: TRANSITION_MS,
      useNativeDriver: true,
    });
    if (!isMotionReduced) {
      animation.start();
    }
    return () => progress.setValue(1);
  }, [progress, isMotionReduced]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [distance, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
};

export default FadeInView;
