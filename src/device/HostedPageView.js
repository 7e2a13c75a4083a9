import { WebView } from 'react-native-webview';
import DeviceError from './DeviceError';

// 3-D Secure redirects to the card's bank, which can be any HTTPS host, and uses about: frames.
// The system opens any other URL, such as a link to the bank's app.
const ALLOWED_ORIGINS = [
  'https://*',
  'about:*',
  ...(__DEV__ ? ['http://*'] : []),
];

/** Shows a third party's page. It passes no header, injects no script and keeps no cookie. */
const HostedPageView = ({ url, onLoadEnd, onError, style }) => {
  const handleError = ({ nativeEvent }) =>
    onError(
      new DeviceError('failed', { cause: new Error(nativeEvent.description) }),
    );

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      incognito
      // A bank's pop-up loads in this view, not in the browser.
      setSupportMultipleWindows={false}
      onLoadEnd={() => onLoadEnd?.()}
      onError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
      containerStyle={style}
    />
  );
};

export default HostedPageView;
