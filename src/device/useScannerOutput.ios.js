import { useCallback } from 'react';
import { useObjectOutput } from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13.
const CODE_TYPES = ['ean-13', 'ean-8', 'data-matrix'];

/** Scans with AVFoundation, whose errors arrive through the Camera. */
const useScannerOutput = ({ onTexts }) => {
  const onObjectsScanned = useCallback(
    codes => onTexts(codes.map(code => code.value)),
    [onTexts],
  );
  return useObjectOutput({ types: CODE_TYPES, onObjectsScanned });
};

export default useScannerOutput;
