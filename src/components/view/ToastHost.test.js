import { AccessibilityInfo } from 'react-native';
import { showSuccessToast } from './ToastHost';

test('a toast is announced to screen readers', () => {
  showSuccessToast('İlan silindi');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'İlan silindi',
  );
});
