import { useTranslation } from 'react-i18next';
import { getPackingSlipFile } from '../../../api/orderDocuments';
import Card from '../../../components/view/Card';
import RefetchErrorNotice from '../../../components/view/RefetchErrorNotice';
import SectionHeading from '../../../components/view/SectionHeading';
import InvoiceSection from './InvoiceSection';
import ShareFileRow from './ShareFileRow';

/** `query` is the result of useOrderDocumentsQuery. */
const OrderDocumentsCard = ({ order, query }) => {
  const { t } = useTranslation();
  const documents = query.data;

  if (
    !query.isLoadingError &&
    !documents?.is_invoiceable &&
    !documents?.invoice
  ) {
    return null;
  }
  return (
    <Card>
      <SectionHeading title={t('orderDocuments.title')} />
      {documents?.has_packing_slip && (
        <ShareFileRow
          icon="printer"
          title={t('orderDocuments.slip.title')}
          subtitle={t('orderDocuments.slip.hint')}
          apiFile={getPackingSlipFile(
            order.id,
            t('orderDocuments.slip.fileName', { number: order.number }),
          )}
        />
      )}
      {documents ? (
        <InvoiceSection order={order} documents={documents} />
      ) : (
        <RefetchErrorNotice error={query.error} onRetry={query.refetch} />
      )}
    </Card>
  );
};

export default OrderDocumentsCard;
