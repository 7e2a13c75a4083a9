import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SearchField from '../../../components/form/SearchField';
import Column from '../../../components/view/Column';
import FilterChip from '../../../components/view/FilterChip';
import HorizontalScroller from '../../../components/view/HorizontalScroller';
import useFormatters from '../../../hooks/useFormatters';
import { palette } from '../../../styles/theme';

const STATUSES = ['active', 'paused', 'sold_out', 'draft'];

export const countListings = counts =>
  STATUSES.reduce((sum, status) => sum + counts[status], 0);

/** `onChange` receives the changed part of `filter`, which is `{ q, status }`. */
const ListingFilters = ({ filter, counts, onChange }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();

  const renderChip = (status, label, count) => (
    <FilterChip
      key={label}
      role="radio"
      label={counts ? `${label} ${formatInteger(count)}` : label}
      isSelected={filter.status === status}
      onPress={() => onChange({ status })}
    />
  );

  return (
    <Column gap="xs">
      <SearchField
        placeholder={t('listings.filters.search')}
        defaultValue={filter.q}
        onSearch={text => onChange({ q: text || undefined })}
        style={styles.search}
      />
      <HorizontalScroller>
        {renderChip(
          undefined,
          t('listings.filters.all'),
          counts && countListings(counts),
        )}
        {STATUSES.filter(
          status => counts?.[status] !== 0 || filter.status === status,
        ).map(status =>
          renderChip(
            status,
            t(`listings.filters.status.${status}`),
            counts?.[status],
          ),
        )}
      </HorizontalScroller>
    </Column>
  );
};

const styles = StyleSheet.create({
  search: { backgroundColor: palette.surface },
});

export default ListingFilters;
