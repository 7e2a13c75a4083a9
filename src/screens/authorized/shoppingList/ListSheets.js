import { useTranslation } from 'react-i18next';
import {
  useAddListLines,
  useClearList,
  useSetMinShelfLife,
} from '../../../api/shoppingList';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import OptionSheet from '../../../components/modals/OptionSheet';
import ProductPickerSheet from '../../../components/modals/ProductPickerSheet';
import { showSuccessToast } from '../../../components/view/ToastHost';
import formatShelfLife from './formatShelfLife';
import ListScanner from './ListScanner';
import PastOrderSheet from './PastOrderSheet';

const SHELF_LIFE_MONTHS = [0, 3, 6, 9, 12, 18, 24];

/** The list's sheet called `name`, if any. A sheet that holds a list cannot be inside another list. */
const ListSheets = ({ name, list, onClose }) => {
  const { t } = useTranslation();
  const addLines = useAddListLines();
  const setMinShelfLife = useSetMinShelfLife();
  const clearList = useClearList();

  const addProduct = product =>
    addLines.mutate([{ product_id: product.id, qty: 1 }], {
      onSuccess: () => showSuccessToast(t('shoppingList.added', { count: 1 })),
    });

  switch (name) {
    case 'search':
      return <ProductPickerSheet onSelect={addProduct} onClose={onClose} />;
    case 'scan':
      return <ListScanner lines={list.lines} onClose={onClose} />;
    case 'order':
      return <PastOrderSheet onClose={onClose} />;
    case 'shelfLife':
      return (
        <OptionSheet
          title={t('shoppingList.shelfLife.title')}
          options={SHELF_LIFE_MONTHS.map(value => ({
            value,
            label: formatShelfLife(t, value),
          }))}
          value={list.min_shelf_life_months}
          onSelect={setMinShelfLife.mutate}
          onClose={onClose}
        />
      );
    case 'clear':
      return (
        <ConfirmationSheet
          isDestructive
          title={t('shoppingList.clear.title')}
          message={t('shoppingList.clear.message')}
          confirmLabel={t('shoppingList.clear.confirm')}
          mutation={clearList}
          onConfirm={() => clearList.mutate(undefined, { onSuccess: onClose })}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
};

export default ListSheets;
