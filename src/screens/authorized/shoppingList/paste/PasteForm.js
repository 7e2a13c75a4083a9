import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../../api/RequestError';
import TextField from '../../../../components/form/TextField';
import ActionButton from '../../../../components/view/ActionButton';
import Notice from '../../../../components/view/Notice';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import { useDeviceAdapters } from '../../../../device/DeviceAdaptersContext';

const MAX_TEXT_LENGTH = 20000;

const PasteForm = ({ text, onChangeText, matchText }) => {
  const { t } = useTranslation();
  const { clipboard } = useDeviceAdapters();
  const [inputError, setInputError] = useState(null);

  const handleChangeText = nextText => {
    setInputError(null);
    matchText.reset();
    onChangeText(nextText);
  };

  const handlePaste = async () => {
    const clipboardText = await clipboard.getText().catch(() => '');
    if (clipboardText) {
      handleChangeText(text ? `${text}\n${clipboardText}` : clipboardText);
    } else {
      setInputError(t('shoppingList.paste.clipboardEmpty'));
    }
  };

  const handleSubmit = () => {
    if (text.trim() === '') {
      setInputError(t('shoppingList.paste.required'));
    } else if (text.length > MAX_TEXT_LENGTH) {
      setInputError(t('shoppingList.paste.tooLong'));
    } else {
      matchText.mutate(text);
    }
  };

  const footer = (
    <ActionButton
      label={t('shoppingList.paste.submit')}
      requiresNetwork
      isLoading={matchText.isPending}
      onPress={handleSubmit}
    />
  );

  return (
    <ScreenLayout
      isSurface
      title={t('shoppingList.paste.title')}
      footer={footer}
    >
      <Notice
        icon="lightbulb-outline"
        title={t('shoppingList.paste.instruction')}
        message={t('shoppingList.paste.examples')}
      />
      <TextField
        multiline
        label={t('shoppingList.paste.label')}
        value={text}
        onChangeText={handleChangeText}
        error={
          inputError ??
          (matchText.error ? getErrorMessage(matchText.error) : undefined)
        }
        rows={10}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ActionButton
        variant="secondary"
        icon="content-paste"
        label={t('shoppingList.paste.fromClipboard')}
        onPress={handlePaste}
      />
    </ScreenLayout>
  );
};

export default PasteForm;
