import { render, screen } from '@testing-library/react-native';
import PdfViewer from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

const URI = 'file:///cache/ruhsat.pdf';

test('the file is shown', () => {
  render(<PdfViewer uri={URI} />);

  expect(screen.root.props.source).toEqual({ uri: URI });
});

test('an unreadable file is reported', () => {
  const onError = jest.fn();
  render(<PdfViewer uri={URI} onError={onError} />);

  screen.root.props.onError(new Error('load pdf failed'));

  expect(onError.mock.lastCall[0].code).toBe('failed');
});
