import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ScannerModal from '../modals/ScannerModal';
import IconButton from '../view/IconButton';

/** Opens the scanner for one barcode. It fits a SearchField's `trailing`. */
const ScanButton = ({ onScan }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <IconButton
        icon="barcode-scan"
        color="accentForeground"
        label={t('device.scanner.title')}
        onPress={handleOpen}
      />
      {isOpen && (
        <ScannerModal onScan={onScan} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default ScanButton;
