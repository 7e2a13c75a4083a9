import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { DeviceAdaptersContext } from '../../device/DeviceAdaptersContext';
import '../../i18n';
import ScannerModal from './ScannerModal';

const FIRST_EAN = '8699999000010';
const SECOND_EAN = '8689999000080';

/** Returns the GTINs that the modal reports when the camera delivers `texts`. */
const scanTexts = (texts, isContinuous) => {
  const gtins = [];
  render(
    <DeviceAdaptersContext value={createFakeAdapters()}>
      <ScannerModal
        isContinuous={isContinuous}
        onScan={({ gtin }) => gtins.push(gtin)}
        onClose={jest.fn()}
      />
    </DeviceAdaptersContext>,
  );
  texts.forEach(text =>
    fireEvent(screen.getByTestId('barcode-scanner'), 'scan', text),
  );
  return gtins;
};

test('a single scan reports only the first code', () => {
  expect(scanTexts([FIRST_EAN, SECOND_EAN])).toEqual(['08699999000010']);
});

test('a continuous scan reports each code in view once', () => {
  expect(scanTexts([FIRST_EAN, SECOND_EAN, FIRST_EAN], true)).toEqual([
    '08699999000010',
    '08689999000080',
  ]);
});

test('a code that names no product is explained', () => {
  scanTexts(['https://example.com']);

  expect(screen.getByText(/ürün barkodu değil/)).toBeOnTheScreen();
});
