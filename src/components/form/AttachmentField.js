import { useTranslation } from 'react-i18next';
import useAttachmentUpload from '../../hooks/useAttachmentUpload';
import AttachmentRow from '../view/AttachmentRow';
import AttachmentThumbnail from '../view/AttachmentThumbnail';
import Column from '../view/Column';
import IconButton from '../view/IconButton';
import LinkButton from '../view/LinkButton';
import Row from '../view/Row';
import Typography from '../view/Typography';
import AttachmentProgress from './AttachmentProgress';
import AttachmentSources from './AttachmentSources';
import FieldMessage from './FieldMessage';

/**
 * Picks and uploads up to `maxCount` photos, and with `acceptsPdf` PDFs too. `value` is a list of
 * Uploads. Disable the form's submit button with `useIsUploading`.
 */
const AttachmentField = ({
  label,
  value,
  onChange,
  maxCount = 1,
  acceptsPdf,
  error,
  hint,
}) => {
  const { t } = useTranslation();
  const uploader = useAttachmentUpload(upload => onChange([...value, upload]));
  const errorMessage = uploader.errorMessage ?? error;

  const renderRemoveButton = upload => (
    <IconButton
      icon="trash-can-outline"
      size={22}
      color="foregroundMuted"
      label={t('profile.attachments.remove', { name: upload.file_name })}
      disabled={uploader.isPending}
      onPress={() => onChange(value.filter(({ id }) => id !== upload.id))}
    />
  );

  return (
    <Column gap="sm">
      {Boolean(label) && <Typography variant="bodyStrong">{label}</Typography>}
      {acceptsPdf &&
        value.map(upload => (
          <Row key={upload.id} gap="xs">
            <Column fill>
              <AttachmentRow upload={upload} />
            </Column>
            {renderRemoveButton(upload)}
          </Row>
        ))}
      {!acceptsPdf && value.length > 0 && (
        <Row wrap>
          {value.map(upload => (
            <Column key={upload.id} align="center">
              <AttachmentThumbnail upload={upload} />
              {renderRemoveButton(upload)}
            </Column>
          ))}
        </Row>
      )}
      {uploader.isPending && (
        <AttachmentProgress
          fileName={uploader.fileName}
          progress={uploader.progress}
          onCancel={uploader.cancelUpload}
        />
      )}
      {!uploader.isPending && value.length < maxCount && (
        <AttachmentSources
          acceptsPdf={acceptsPdf}
          isInvalid={Boolean(errorMessage)}
          onSelect={uploader.pickAndUpload}
        />
      )}
      <FieldMessage error={errorMessage} hint={hint} />
      {uploader.canRetry && (
        <LinkButton
          requiresNetwork
          icon="refresh"
          label={t('profile.attachments.retry')}
          onPress={uploader.retryUpload}
        />
      )}
    </Column>
  );
};

export default AttachmentField;
