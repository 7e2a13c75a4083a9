import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import DiscardGuard from '../../../components/modals/DiscardGuard';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import FilterChip from '../../../components/view/FilterChip';
import HorizontalScroller from '../../../components/view/HorizontalScroller';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { spacing } from '../../../styles/theme';
import ColumnsSheet from './ColumnsSheet';
import FileSummaryCard from './FileSummaryCard';
import PreviewRow from './PreviewRow';
import PricingCard from './PricingCard';
import PricingSheet from './PricingSheet';
import PublishSheet from './PublishSheet';
import { groupRows, REQUIRED_FIELD_NAMES } from './rows';
import RowSheet from './RowSheet';

const getRowKey = row => String(row.number);

const PreviewStep = ({
  preview,
  onPreviewChange,
  pricing,
  onPricingChange,
  onPublished,
}) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { rows, mapping } = preview;
  const hasRequiredColumns = REQUIRED_FIELD_NAMES.every(
    name => name in mapping,
  );
  const [sheetName, setSheetName] = useState(
    hasRequiredColumns ? null : 'columns',
  );
  const [openRow, setOpenRow] = useState(null);
  const [filter, setFilter] = useState('all');
  const [hasEditedRows, setHasEditedRows] = useState(false);
  const [initialPricing] = useState(pricing);
  const rowsByGroup = useMemo(() => groupRows(rows), [rows]);
  const rowsByFilter = { all: rows, ...rowsByGroup };
  const visibleRows = rowsByFilter[filter];
  const readyRows = rowsByGroup.ready;

  const closeSheet = () => setSheetName(null);

  const handleRowsChange = changedRows => {
    setHasEditedRows(true);
    onPreviewChange({ ...preview, rows: changedRows });
  };

  const handleColumnsChange = newPreview => {
    setHasEditedRows(false);
    onPreviewChange(newPreview);
  };

  const handlePublished = result =>
    onPublished(
      result,
      [
        ...rowsByGroup.needs_correction,
        ...rowsByGroup.refused,
        ...result.skipped_rows,
      ].sort((first, second) => first.number - second.number),
    );

  const header = (
    <Column gap="md" style={styles.header}>
      <FileSummaryCard
        preview={preview}
        rowsByGroup={rowsByGroup}
        onOpenColumns={() => setSheetName('columns')}
      />
      {!('batch' in mapping) && (
        <Notice tone="warning" message={t('stockImport.preview.noBatches')} />
      )}
      <PricingCard pricing={pricing} onEdit={() => setSheetName('pricing')} />
      <HorizontalScroller>
        {Object.keys(rowsByFilter).map(name => (
          <FilterChip
            key={name}
            role="radio"
            label={t(`stockImport.groups.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </HorizontalScroller>
    </Column>
  );

  const publishButton = (
    <ActionButton
      requiresNetwork
      disabled={readyRows.length === 0}
      label={
        readyRows.length === 0
          ? t('stockImport.preview.nothingReady')
          : t('stockImport.preview.publish', {
              count: readyRows.length,
              total: formatInteger(readyRows.length),
            })
      }
      onPress={() => setSheetName('publish')}
    />
  );

  return (
    <ScreenLayout
      title={t('stockImport.title')}
      isScrollable={false}
      footer={publishButton}
    >
      <FlatList
        data={visibleRows}
        keyExtractor={getRowKey}
        renderItem={({ item, index }) => (
          <PreviewRow
            row={item}
            isFirst={index === 0}
            isLast={index === visibleRows.length - 1}
            onPress={setOpenRow}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Card>
            <Typography color="foregroundMuted" align="center">
              {t(`stockImport.preview.empty.${filter}`)}
            </Typography>
          </Card>
        }
        contentContainerStyle={styles.list}
      />
      {openRow && (
        <RowSheet
          initialRow={openRow}
          rows={rows}
          onRowsChange={handleRowsChange}
          onClose={() => setOpenRow(null)}
        />
      )}
      {sheetName === 'columns' && (
        <ColumnsSheet
          preview={preview}
          hasEditedRows={hasEditedRows}
          onChange={handleColumnsChange}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'pricing' && (
        <PricingSheet
          pricing={pricing}
          onChange={onPricingChange}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'publish' && (
        <PublishSheet
          rows={readyRows}
          omittedCount={rows.length - readyRows.length}
          pricing={pricing}
          onPublished={handlePublished}
          onClose={closeSheet}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={hasEditedRows || pricing !== initialPricing}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { marginBottom: spacing.sm },
});

export default PreviewStep;
