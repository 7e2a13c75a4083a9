import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdatePreferences } from '../../../api/member';
import IconTile from '../../../components/icons/IconTile';
import OptionSheet from '../../../components/modals/OptionSheet';
import ListRow from '../../../components/view/ListRow';
import useIsOnline from '../../../hooks/useIsOnline';

// Each language is named in that language.
const LANGUAGE_OPTIONS = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

const LanguageRow = ({ language }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = LANGUAGE_OPTIONS.find(({ value }) => value === language);

  return (
    <>
      <ListRow
        leading={<IconTile name="translate" />}
        title={t('profile.language')}
        subtitle={isOnline ? label : t('common.offline.action')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={value => updatePreferences.mutate({ language: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default LanguageRow;
