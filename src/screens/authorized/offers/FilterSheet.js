import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/form/SelectField';
import BottomSheet from '../../../components/modals/BottomSheet';
import ActionButton from '../../../components/view/ActionButton';
import Column from '../../../components/view/Column';
import FilterChip from '../../../components/view/FilterChip';
import FilterChipGroup from '../../../components/view/FilterChipGroup';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import ExpiryCalendarSheet from './ExpiryCalendarSheet';
import useFilterDefinitions from './useFilterDefinitions';

/** Edits all filters at once. */
const FilterSheet = ({ filters, onApply, onClose }) => {
  const { t } = useTranslation();
  const definitions = useFilterDefinitions();
  const [draft, setDraft] = useState(filters);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const hasCustomDate = !definitions.expiry_after.options.some(
    option => option.value === draft.expiry_after,
  );

  const setFilter = (name, value) => setDraft({ ...draft, [name]: value });

  const applyFilters = nextFilters => {
    onClose();
    onApply(nextFilters);
  };

  const renderChoices = (name, extraChip) => (
    <Column gap="xs">
      <Typography variant="bodyStrong">{definitions[name].title}</Typography>
      <FilterChipGroup aria-label={definitions[name].title}>
        {definitions[name].options.map(({ value, label }) => (
          <FilterChip
            key={label}
            role="radio"
            label={label}
            isSelected={draft[name] === value}
            onPress={() => setFilter(name, value)}
          />
        ))}
        {extraChip}
      </FilterChipGroup>
    </Column>
  );

  const footer = (
    <Row gap="md">
      <ActionButton
        fill
        variant="secondary"
        label={t('common.clear')}
        onPress={() => applyFilters({})}
      />
      <ActionButton
        fill
        label={t('search.filters.apply')}
        onPress={() => applyFilters(draft)}
      />
    </Row>
  );

  return (
    <BottomSheet
      title={t('search.filters.title')}
      onClose={onClose}
      footer={footer}
    >
      <SelectField
        label={definitions.city.title}
        options={definitions.city.options}
        value={draft.city}
        onChange={city => setFilter('city', city)}
      />
      {renderChoices(
        'expiry_after',
        <FilterChip
          role="radio"
          icon="calendar-outline"
          label={
            hasCustomDate
              ? definitions.expiry_after.formatValue(draft.expiry_after)
              : t('search.filters.pickDate')
          }
          isSelected={hasCustomDate}
          onPress={() => setIsCalendarOpen(true)}
        />,
      )}
      {renderChoices('min_discount_percent')}
      {renderChoices('category')}
      {isCalendarOpen && (
        <ExpiryCalendarSheet
          value={draft.expiry_after}
          onSelect={date => setFilter('expiry_after', date)}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </BottomSheet>
  );
};

export default FilterSheet;
