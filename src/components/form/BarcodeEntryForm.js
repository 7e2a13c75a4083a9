import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseBarcode } from '../../utils/gs1';
import ActionButton from '../view/ActionButton';
import Column from '../view/Column';
import TextField from './TextField';

/** Takes a typed barcode. `onSubmit` receives the result of `parseBarcode`. */
const BarcodeEntryForm = ({ onSubmit }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  const handleChangeText = nextText => {
    setText(nextText);
    setIsInvalid(false);
  };

  const handleSubmit = () => {
    const barcode = parseBarcode(text);
    setIsInvalid(barcode === null);
    if (barcode) {
      setText('');
      onSubmit(barcode);
    }
  };

  return (
    <Column gap="md">
      <TextField
        label={t('device.scanner.barcode')}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        error={isInvalid ? t('device.scanner.invalidBarcode') : undefined}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus
      />
      <ActionButton label={t('device.scanner.submit')} onPress={handleSubmit} />
    </Column>
  );
};

export default BarcodeEntryForm;
