import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFile, XLSX_TYPE } from '../../../api/files';
import { getErrorMessage } from '../../../api/RequestError';
import { usePreviewFile } from '../../../api/stockImports';
import { MAX_UPLOAD_BYTES } from '../../../api/uploads';
import IconTile from '../../../components/icons/IconTile';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import LoadingPlaceholder from '../../../components/view/LoadingPlaceholder';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';

// Android's providers disagree on the types of CSV and ODS. The server goes by the content.
const FILE_TYPES = [
  XLSX_TYPE,
  'application/vnd.ms-excel',
  'application/vnd.oasis.opendocument.spreadsheet',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
];
const STEP_ICONS = {
  export: 'file-export-outline',
  review: 'playlist-check',
  publish: 'storefront-outline',
};

const Instructions = () => {
  const { t } = useTranslation();
  const shareFile = useShareFile();

  const handleShareTemplate = () =>
    shareFile.mutate({
      path: '/stock-imports/template',
      name: t('stockImport.file.templateName'),
      type: XLSX_TYPE,
    });

  return (
    <>
      <Card gap="sm">
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListRow
            key={step}
            leading={<IconTile name={icon} />}
            title={t(`stockImport.file.stepTitles.${step}`)}
            subtitle={t(`stockImport.file.stepMessages.${step}`)}
          />
        ))}
      </Card>
      <LinkButton
        requiresNetwork
        icon="download"
        label={t('stockImport.file.template')}
        disabled={shareFile.isPending}
        onPress={handleShareTemplate}
      />
    </>
  );
};

/** `onRead` receives an ImportPreview, with the LocalFile as `file`. */
const FileStep = ({ onRead }) => {
  const { t } = useTranslation();
  const { filePicker } = useDeviceAdapters();
  const mutation = usePreviewFile();
  const [pickerMessage, setPickerMessage] = useState(null);
  const abortController = useRef();

  useEffect(() => () => abortController.current?.abort(), []);

  const readFile = file => {
    abortController.current = new AbortController();
    mutation.mutate(
      { file, signal: abortController.current.signal },
      { onSuccess: preview => onRead({ ...preview, file }) },
    );
  };

  const handlePick = async () => {
    mutation.reset();
    setPickerMessage(null);
    try {
      const file = await filePicker.pickDocument(FILE_TYPES);
      if (file?.size > MAX_UPLOAD_BYTES) {
        setPickerMessage(t('stockImport.file.tooLarge'));
      } else if (file) {
        readFile(file);
      }
    } catch {
      setPickerMessage(t('stockImport.file.pickerFailed'));
    }
  };

  const handleCancel = () => {
    mutation.reset();
    abortController.current.abort();
  };

  const file = mutation.variables?.file;
  if (mutation.isPending) {
    return (
      <ScreenLayout title={t('stockImport.title')}>
        <Card>
          <ListRow
            leading={<IconTile name="file-table" tone="success" size={40} />}
            title={file.name}
            subtitle={t('stockImport.file.reading')}
            trailing={
              <LinkButton label={t('common.cancel')} onPress={handleCancel} />
            }
          />
        </Card>
        <LoadingPlaceholder />
      </ScreenLayout>
    );
  }

  const { error } = mutation;
  const errorMessage = error ? getErrorMessage(error) : pickerMessage;
  const retryButton = error && ![413, 422].includes(error.status) && (
    <LinkButton
      requiresNetwork
      label={t('common.retry')}
      onPress={() => readFile(file)}
    />
  );

  return (
    <ScreenLayout
      title={t('stockImport.title')}
      footer={
        <ActionButton
          requiresNetwork
          icon="folder-open-outline"
          label={t('stockImport.file.pick')}
          onPress={handlePick}
        />
      }
    >
      {errorMessage ? (
        <Notice
          tone="error"
          icon="alert-circle"
          title={file?.name}
          message={errorMessage}
          action={retryButton}
        />
      ) : (
        <EmptyState
          icon="file-table"
          tone="success"
          title={t('stockImport.file.title')}
          message={t('stockImport.file.message')}
        />
      )}
      <Instructions />
    </ScreenLayout>
  );
};

export default FileStep;
