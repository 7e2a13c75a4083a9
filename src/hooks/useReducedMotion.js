import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(true);

export const ReducedMotionProvider = ({ children }) => {
  const [isReduced, setIsReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
};

const useReducedMotion = () => useContext(ReducedMotionContext);

export default useReducedMotion;
