import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDownloadedFile, useShareFile } from '../../../api/files';
import { PDF_TYPE } from '../../../api/uploads';
import Column from '../../../components/view/Column';
import EmptyState from '../../../components/view/EmptyState';
import IconButton from '../../../components/view/IconButton';
import QueryFallback from '../../../components/view/QueryFallback';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import { spacing } from '../../../styles/theme';
import ZoomableImage from './ZoomableImage';

/** Shows a PDF or an image. `route.params` is an ApiFile. */
const FileViewerScreen = ({ route }) => {
  const apiFile = route.params;
  const { t } = useTranslation();
  const { PdfViewer } = useDeviceAdapters();
  const fileQuery = useDownloadedFile(apiFile);
  const shareFile = useShareFile();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = useCallback(() => setIsUnreadable(true), []);
  const uri = fileQuery.data?.uri;

  const renderContent = () => {
    if (!uri) {
      return (
        <Column fill style={styles.fallback}>
          <QueryFallback query={fileQuery} placeholderShape="detail" />
        </Column>
      );
    }
    if (isUnreadable) {
      return (
        <EmptyState
          icon="file-alert"
          tone="error"
          title={t('profile.fileViewer.unreadable')}
          message={t('profile.fileViewer.unreadableHint')}
          actionLabel={t('profile.fileViewer.openElsewhere')}
          isActionLoading={shareFile.isPending}
          onAction={() => shareFile.mutate(apiFile)}
        />
      );
    }
    return apiFile.type === PDF_TYPE ? (
      <PdfViewer uri={uri} onError={handleError} style={styles.document} />
    ) : (
      <ZoomableImage uri={uri} label={apiFile.name} onError={handleError} />
    );
  };

  const shareButton = (
    <IconButton
      icon="share-variant"
      color="accentForeground"
      label={t('profile.fileViewer.share')}
      disabled={!uri || shareFile.isPending}
      onPress={() => shareFile.mutate(apiFile)}
    />
  );

  return (
    <ScreenLayout
      title={apiFile.name}
      headerAction={shareButton}
      isScrollable={false}
    >
      {renderContent()}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fallback: { overflow: 'hidden', padding: spacing.lg },
  document: { flex: 1 },
});

export default FileViewerScreen;
