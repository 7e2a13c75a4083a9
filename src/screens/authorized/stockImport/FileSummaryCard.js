import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import LabeledValue from '../../../components/view/LabeledValue';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import Row from '../../../components/view/Row';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius } from '../../../styles/theme';
import { GROUP_COLORS } from './rows';

const FileSummaryCard = ({ preview, rowsByGroup, onOpenColumns }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { file, rows, mapping, sheet_names: sheetNames } = preview;
  const groups = Object.entries(rowsByGroup);
  const details = [
    sheetNames.length > 1 &&
      t('stockImport.preview.sheet', {
        name: sheetNames[preview.sheet_index],
        total: sheetNames.length,
      }),
    t('stockImport.preview.rowCount', {
      count: rows.length,
      total: formatInteger(rows.length),
    }),
    t('stockImport.preview.columnCount', {
      count: Object.keys(mapping).length,
    }),
  ];

  return (
    <Card gap="sm">
      <ListRow
        leading={<IconTile name="file-table" tone="success" size={40} />}
        title={file.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <LinkButton
            label={t('stockImport.columns.title')}
            onPress={onOpenColumns}
          />
        }
      />
      <View aria-hidden style={styles.bar}>
        {groups.map(
          ([group, { length }]) =>
            length > 0 && (
              <View
                key={group}
                style={[
                  styles.segment,
                  {
                    flex: length,
                    backgroundColor: palette[GROUP_COLORS[group]],
                  },
                ]}
              />
            ),
        )}
      </View>
      <Row align="flex-start">
        {groups.map(([group, { length }]) => (
          <LabeledValue
            key={group}
            variant="price"
            label={t(`stockImport.groups.${group}`)}
            value={formatInteger(length)}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  segment: { minWidth: 6 },
});

export default FileSummaryCard;
