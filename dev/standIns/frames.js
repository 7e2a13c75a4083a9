import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

export const HostedPageView = ({ url, onLoadEnd, style }) => (
  <View style={style}>
    <iframe
      title="Hosted page"
      src={url}
      onLoad={() => onLoadEnd?.()}
      style={FRAME_STYLE}
    />
  </View>
);

export const PdfViewer = ({ uri, style }) => (
  <View style={style}>
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  </View>
);
