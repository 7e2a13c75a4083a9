import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { spacing } from '../../../styles/theme';

/**
 * Binds a field without a text input to a form, and scrolls to it when it has the first error.
 * It must be a direct child of the ScrollView of `scrollRef`.
 */
const ScrollingController = ({ control, name, scrollRef, children }) => {
  const { field, fieldState } = useController({ control, name });
  const offset = useRef(0);

  useImperativeHandle(field.ref, () => ({
    focus: () => scrollRef.current.scrollTo({ y: offset.current - spacing.xl }),
  }));

  const handleLayout = event => {
    offset.current = event.nativeEvent.layout.y;
  };

  return (
    <View onLayout={handleLayout}>
      {children({
        value: field.value,
        onChange: field.onChange,
        error: fieldState.error?.message,
      })}
    </View>
  );
};

export default ScrollingController;
