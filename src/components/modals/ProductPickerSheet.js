import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useProductSearchQuery } from '../../api/products';
import { spacing } from '../../styles/theme';
import { formatGtin } from '../../utils/gtin';
import SearchField from '../form/SearchField';
import ActionButton from '../view/ActionButton';
import EmptyState from '../view/EmptyState';
import IconButton from '../view/IconButton';
import ProductRow from '../view/ProductRow';
import QueryContent from '../view/QueryContent';
import StatusChip from '../view/StatusChip';
import BottomSheet from './BottomSheet';
import ScannerModal from './ScannerModal';

const ProductOption = ({ product, onPress }) => {
  const { t } = useTranslation();
  const isRestricted = product.review_status === 'restricted';
  return (
    <ProductRow
      product={product}
      pictureSize={44}
      trailing={
        isRestricted ? (
          <StatusChip tone="error" label={t('search.picker.restricted')} />
        ) : undefined
      }
      onPress={isRestricted ? undefined : onPress}
    />
  );
};

/**
 * Picks a catalog product by name or barcode, and closes. Restricted products are shown and cannot
 * be picked. With `onCreate(searchText)`, it offers to add a product. `onScan` replaces the search
 * for a scanned GTIN.
 */
const ProductPickerSheet = ({
  defaultText = '',
  onSelect,
  onCreate,
  onScan,
  onClose,
}) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(defaultText);
  const [isScanning, setIsScanning] = useState(false);
  const query = useProductSearchQuery(searchText);

  const closeAndCall = (callback, argument) => {
    onClose();
    callback(argument);
  };

  const handleScan = barcode => {
    if (onScan) {
      closeAndCall(onScan, barcode);
    } else {
      setSearchText(formatGtin(barcode.gtin));
    }
  };

  const renderProducts = products =>
    products.length === 0 ? (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('search.picker.noMatches')}
        message={t('search.picker.noMatchesHint')}
      />
    ) : (
      products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          onPress={() => closeAndCall(onSelect, product)}
        />
      ))
    );

  if (isScanning) {
    return (
      <ScannerModal onScan={handleScan} onClose={() => setIsScanning(false)} />
    );
  }

  return (
    <BottomSheet
      title={t('search.picker.title')}
      onClose={onClose}
      isScrollable={false}
      footer={
        onCreate && (
          <ActionButton
            variant="secondary"
            icon="plus"
            label={t('search.picker.create')}
            onPress={() => closeAndCall(onCreate, searchText)}
          />
        )
      }
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('search.placeholder')}
          defaultValue={searchText}
          onSearch={setSearchText}
          autoFocus={searchText === ''}
          trailing={
            <IconButton
              icon="barcode-scan"
              color="accentForeground"
              label={t('device.scanner.title')}
              onPress={() => setIsScanning(true)}
            />
          }
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.results}
        contentContainerStyle={styles.content}
      >
        {searchText === '' ? (
          <EmptyState
            icon="barcode-scan"
            title={t('search.picker.instruction')}
          />
        ) : (
          <QueryContent query={query} placeholderShape="sheetList">
            {renderProducts}
          </QueryContent>
        )}
      </ScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // A fixed height keeps the search field still while the matches change.
  results: { height: 400 },
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
});

export default ProductPickerSheet;
