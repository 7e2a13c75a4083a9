import Pdf from 'react-native-pdf';
import DeviceError from './DeviceError';

const PdfViewer = ({ uri, onError, style }) => (
  <Pdf
    source={{ uri }}
    // The library's default accepts any TLS certificate.
    trustAllCerts={false}
    onError={cause => onError(new DeviceError('failed', { cause }))}
    style={style}
  />
);

export default PdfViewer;
