import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A tab stays mounted, and nothing reports a seller's change of price or stock to buyers. */
const useRefetchOnFocus = refetch =>
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

export default useRefetchOnFocus;
