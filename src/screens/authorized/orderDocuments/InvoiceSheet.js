import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachInvoice } from '../../../api/orderDocuments';
import { PDF_TYPE } from '../../../api/uploads';
import AttachmentProgress from '../../../components/form/AttachmentProgress';
import FieldMessage from '../../../components/form/FieldMessage';
import IconTile from '../../../components/icons/IconTile';
import BottomSheet from '../../../components/modals/BottomSheet';
import ActionButton from '../../../components/view/ActionButton';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import OfflineReason from '../../../components/view/OfflineReason';
import { showSuccessToast } from '../../../components/view/ToastHost';
import Typography from '../../../components/view/Typography';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import useAttachmentUpload from '../../../hooks/useAttachmentUpload';

/** Uploads a PDF, and sends it to the buyer only after the seller has seen its name. */
const InvoiceSheet = ({ order, isReplacing, onClose }) => {
  const { t } = useTranslation();
  const { filePicker } = useDeviceAdapters();
  const attachInvoice = useAttachInvoice(order.id);
  const [upload, setUpload] = useState(null);
  const uploader = useAttachmentUpload(setUpload);
  const buyer = order.counterparty.name;

  const pickPdf = () => {
    attachInvoice.reset();
    setUpload(null);
    uploader.pickAndUpload(() => filePicker.pickDocument([PDF_TYPE]));
  };

  const handleSend = () =>
    attachInvoice.mutate(upload.id, {
      onSuccess: () => {
        onClose();
        showSuccessToast(t('orderDocuments.sheet.sent'));
      },
    });

  const footer = (
    <>
      {upload ? (
        <ActionButton
          key="send"
          requiresNetwork
          label={t('orderDocuments.sheet.send')}
          isLoading={attachInvoice.isPending}
          onPress={handleSend}
        />
      ) : (
        <ActionButton
          key="pick"
          requiresNetwork
          icon="file-pdf-box"
          label={t('orderDocuments.sheet.pick')}
          disabled={uploader.isPending}
          onPress={pickPdf}
        />
      )}
      <OfflineReason />
    </>
  );

  return (
    <BottomSheet
      title={
        isReplacing
          ? t('orderDocuments.invoice.replace')
          : t('orderDocuments.invoice.attach')
      }
      error={attachInvoice.error}
      footer={footer}
      onClose={onClose}
    >
      <Typography color="foregroundMuted">
        {isReplacing
          ? t('orderDocuments.sheet.replaceMessage', { buyer })
          : t('orderDocuments.sheet.attachMessage', { buyer })}
      </Typography>
      {uploader.isPending && (
        <AttachmentProgress
          fileName={uploader.fileName}
          progress={uploader.progress}
          onCancel={uploader.cancelUpload}
        />
      )}
      {upload && (
        <ListRow
          leading={<IconTile name="file-pdf-box" />}
          title={upload.file_name}
          trailing={
            <LinkButton
              label={t('orderDocuments.sheet.pickAnother')}
              disabled={attachInvoice.isPending}
              onPress={pickPdf}
            />
          }
        />
      )}
      <FieldMessage error={uploader.errorMessage} />
    </BottomSheet>
  );
};

export default InvoiceSheet;
