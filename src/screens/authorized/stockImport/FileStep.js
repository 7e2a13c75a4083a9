import { useTranslation } from 'react-i18next';
import { useShareFile, XLSX_TYPE } from '../../../api/files';
import { usePreviewFile } from '../../../api/stockImports';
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
import useFileUpload from '../../../hooks/useFileUpload';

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
  const uploader = useFileUpload(
    usePreviewFile(),
    (preview, file) => onRead({ ...preview, file }),
    {
      tooLarge: t('stockImport.file.tooLarge'),
      pickerFailed: t('stockImport.file.pickerFailed'),
    },
  );
  const { errorMessage, fileName } = uploader;

  const handlePick = () =>
    uploader.pickAndUpload(() => filePicker.pickDocument(FILE_TYPES));

  if (uploader.isPending) {
    return (
      <ScreenLayout title={t('stockImport.title')}>
        <Card>
          <ListRow
            leading={<IconTile name="file-table" tone="success" size={40} />}
            title={fileName}
            subtitle={t('stockImport.file.reading')}
            trailing={
              <LinkButton
                label={t('common.cancel')}
                onPress={uploader.cancelUpload}
              />
            }
          />
        </Card>
        <LoadingPlaceholder />
      </ScreenLayout>
    );
  }

  const retryButton = uploader.canRetry && (
    <LinkButton
      requiresNetwork
      label={t('common.retry')}
      onPress={uploader.retryUpload}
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
          title={fileName}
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
