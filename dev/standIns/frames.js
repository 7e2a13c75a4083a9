import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import DeviceError from '../../src/device/DeviceError';

const FRAME_STYLE = { flex: 1, border: 0 };

export const HostedPageView = ({ url, onLoadEnd, onError, style }) => {
  const reportError = useEffectEvent(cause =>
    onError(new DeviceError('failed', { cause })),
  );

  // Unlike a WebView, an iframe does not report that its host is unreachable.
  useEffect(() => {
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).catch(error =>
      reportError(error),
    );
  }, [url]);

  return (
    <View style={style}>
      <iframe
        title="Hosted page"
        src={url}
        onLoad={() => onLoadEnd?.()}
        style={FRAME_STYLE}
      />
    </View>
  );
};

export const PdfViewer = ({ uri, style }) => (
  <View style={style}>
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  </View>
);
