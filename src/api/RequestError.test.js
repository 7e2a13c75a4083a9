import DeviceError from '../device/DeviceError';
import { getErrorMessage } from './RequestError';

test.each([
  ['permission_denied', undefined, /izin gerekiyor/],
  ['unavailable', undefined, /bu telefonda kullanılamıyor/],
  ['failed', undefined, /boş alanı kontrol/],
  ['failed', 404, /artık mevcut değil/],
  ['failed', 500, /Beklenmeyen bir sorun/],
])(
  'a DeviceError with code %s and status %s names its cause',
  (code, status, expected) => {
    expect(getErrorMessage(new DeviceError(code, { status }))).toMatch(
      expected,
    );
  },
);
