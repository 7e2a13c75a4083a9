import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import OptionSheet from '../../../components/modals/OptionSheet';
import FilterChip from '../../../components/view/FilterChip';
import HorizontalScroller from '../../../components/view/HorizontalScroller';
import { spacing } from '../../../styles/theme';
import ExpiryCalendarSheet from './ExpiryCalendarSheet';
import FilterSheet from './FilterSheet';
import useFilterDefinitions, { countFilters } from './useFilterDefinitions';

const ALL_FILTERS = 'all';
const CALENDAR = 'calendar';

/** A chip for the sheet of all filters, then a chip per filter; those that are set come first. */
const FilterBar = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const definitions = useFilterDefinitions();
  // A filter's name, ALL_FILTERS or CALENDAR.
  const [sheetName, setSheetName] = useState(null);
  const filterCount = countFilters(filters);
  const isSet = name => filters[name] !== undefined;
  const names = Object.keys(definitions);

  const openSheet = name => {
    Keyboard.dismiss();
    setSheetName(name);
  };
  const closeSheet = () => setSheetName(null);
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });

  const renderOptionSheet = name => {
    const { title, options } = definitions[name];
    const calendarOption = {
      value: CALENDAR,
      label: t('search.filters.pickDate'),
    };
    const isListed = options.some(option => option.value === filters[name]);
    return (
      <OptionSheet
        title={title}
        options={
          name === 'expiry_after' ? [...options, calendarOption] : options
        }
        value={isListed ? filters[name] : CALENDAR}
        onSelect={value =>
          value === CALENDAR ? openSheet(CALENDAR) : setFilter(name, value)
        }
        onClose={closeSheet}
      />
    );
  };

  return (
    <View style={styles.bar}>
      <HorizontalScroller>
        <FilterChip
          icon="tune-variant"
          label={
            filterCount > 0
              ? t('search.filters.titleWithCount', { filterCount })
              : t('search.filters.title')
          }
          isSelected={filterCount > 0}
          onPress={() => openSheet(ALL_FILTERS)}
        />
        {[...names.filter(isSet), ...names.filter(name => !isSet(name))].map(
          name => (
            <FilterChip
              key={name}
              label={
                isSet(name)
                  ? definitions[name].formatValue(filters[name])
                  : definitions[name].chipLabel
              }
              isSelected={isSet(name)}
              onPress={() => openSheet(name)}
            />
          ),
        )}
      </HorizontalScroller>
      {names.includes(sheetName) && renderOptionSheet(sheetName)}
      {sheetName === CALENDAR && (
        <ExpiryCalendarSheet
          value={filters.expiry_after}
          onSelect={date => setFilter('expiry_after', date)}
          onClose={closeSheet}
        />
      )}
      {sheetName === ALL_FILTERS && (
        <FilterSheet
          filters={filters}
          onApply={onChange}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default FilterBar;
