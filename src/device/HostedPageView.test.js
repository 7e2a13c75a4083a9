import { render, screen } from '@testing-library/react-native';
import HostedPageView from './HostedPageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://pay.provider.example/session/1';

const renderWebViewProps = handlers => {
  render(<HostedPageView url={PAGE_URL} {...handlers} />);
  return screen.root.props;
};

test('the page gets no header', () => {
  expect(renderWebViewProps().source).toEqual({ uri: PAGE_URL });
});

test('the page gets no script and no message channel', () => {
  expect(
    Object.keys(renderWebViewProps()).filter(name =>
      /inject|message/i.test(name),
    ),
  ).toEqual([]);
});

test("a redirect to any bank's HTTPS page stays in the view", () => {
  expect(renderWebViewProps().originWhitelist).toContain('https://*');
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s is reported',
  eventName => {
    const onError = jest.fn();

    renderWebViewProps({ onError })[eventName]({ nativeEvent: {} });

    expect(onError.mock.lastCall[0].code).toBe('failed');
  },
);
