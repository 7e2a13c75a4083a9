import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import AttachmentRow from '../../../components/view/AttachmentRow';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import InvoiceSheet from './InvoiceSheet';

const InvoiceSection = ({ order, documents }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { invoice } = documents;
  const canAttach = documents.is_invoiceable && order.side === 'selling';

  return (
    <>
      <ListRow
        leading={
          <IconTile
            name="receipt-text"
            tone={invoice ? 'success' : 'warning'}
          />
        }
        title={t('orderDocuments.invoice.title')}
        subtitle={
          invoice
            ? t(`orderDocuments.invoice.attached.${order.side}`)
            : t(`orderDocuments.invoice.missing.${order.side}`)
        }
        trailing={
          canAttach && (
            <LinkButton
              requiresNetwork
              label={
                invoice
                  ? t('orderDocuments.invoice.replace')
                  : t('orderDocuments.invoice.attach')
              }
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {invoice && <AttachmentRow upload={invoice} />}
      {isSheetOpen && (
        <InvoiceSheet
          order={order}
          isReplacing={Boolean(invoice)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default InvoiceSection;
