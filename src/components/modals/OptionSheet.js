import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { foldText } from '../../utils/text';
import ChoiceRow from '../form/ChoiceRow';
import SearchField from '../form/SearchField';
import Typography from '../view/Typography';
import BottomSheet from './BottomSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/** Picks one of `options`, a list of `{ value, label, description? }`, and closes. */
const OptionSheet = ({ title, options, value, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter(option =>
    foldText(option.label).includes(foldText(searchText.trim())),
  );

  const renderOption = ({ item: option }) => (
    <ChoiceRow
      label={option.label}
      description={option.description}
      isSelected={option.value === value}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  return (
    <BottomSheet title={title} onClose={onClose} isScrollable={false}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('common.search')}
            onSearch={setSearchText}
            delayMs={0}
          />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        ListEmptyComponent={
          <Typography color="foregroundMuted">
            {t('common.noMatches')}
          </Typography>
        }
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // A fixed height keeps the search field still while the matches change.
  searchableList: { height: 440 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default OptionSheet;
