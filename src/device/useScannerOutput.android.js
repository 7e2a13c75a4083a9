import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'data-matrix'];

/** Scans with ML Kit's bundled model. `rawValue` keeps the GS separators of a DataMatrix. */
const useScannerOutput = ({ onTexts, onError }) =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The DataMatrix on a package is too small for the preview's resolution.
    outputResolution: 'full',
    onBarcodeScanned: barcodes =>
      onTexts(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });

export default useScannerOutput;
