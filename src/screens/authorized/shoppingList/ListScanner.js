import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/RequestError';
import { useAddScannedProduct } from '../../../api/shoppingList';
import ScannerModal from '../../../components/modals/ScannerModal';
import LinkButton from '../../../components/view/LinkButton';
import Notice from '../../../components/view/Notice';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import { formatGtin } from '../../../utils/gtin';
import ListLine from './ListLine';

const MAX_VISIBLE_FAILURE_COUNT = 3;

/** Each scan adds one unit. A failure stays on screen while later scans succeed. */
const ListScanner = ({ lines, onClose }) => {
  const { t } = useTranslation();
  const addScannedProduct = useAddScannedProduct();
  const [lastProductId, setLastProductId] = useState(null);
  const [failures, setFailures] = useState([]);
  const lastLine = lines.find(line => line.product.id === lastProductId);

  const setFailure = (gtin, message) =>
    setFailures(previous => [
      ...previous.filter(failure => failure.gtin !== gtin),
      ...(message ? [{ gtin, message }] : []),
    ]);

  const handleScan = async ({ gtin }) => {
    try {
      const product = await addScannedProduct(gtin);
      setLastProductId(product?.id);
      setFailure(gtin, product ? null : t('shoppingList.scan.unknown'));
    } catch (error) {
      setFailure(gtin, getErrorMessage(error));
    }
  };

  return (
    <ScannerModal isContinuous onScan={handleScan} onClose={onClose}>
      {failures.length > 0 && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t('shoppingList.scan.failed', { count: failures.length })}
          message={failures
            .slice(-MAX_VISIBLE_FAILURE_COUNT)
            .map(({ gtin, message }) => `${formatGtin(gtin)}: ${message}`)
            .join('\n')}
        />
      )}
      {lastLine && <ListLine key={lastProductId} line={lastLine} />}
      <Row justify="space-between">
        <Typography variant="bodyStrong" aria-live="polite">
          {t('shoppingList.listedCount', { count: lines.length })}
        </Typography>
        <LinkButton label={t('shoppingList.scan.finish')} onPress={onClose} />
      </Row>
    </ScannerModal>
  );
};

export default ListScanner;
