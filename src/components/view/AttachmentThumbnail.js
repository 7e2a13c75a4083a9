import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDownloadedFile } from '../../api/files';
import { getUploadFile } from '../../api/uploads';
import { palette, radius } from '../../styles/theme';
import Icon from '../icons/Icon';
import Touchable from './Touchable';

/** A square preview of an uploaded photo, as a button that opens it. */
const AttachmentThumbnail = ({ upload, size = 72 }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apiFile = getUploadFile(upload);
  const { data: localFile, isError } = useDownloadedFile(apiFile);

  return (
    <Touchable
      aria-label={t('profile.attachments.open', { name: upload.file_name })}
      onPress={() => navigation.navigate('FileViewer', apiFile)}
      style={[styles.thumbnail, { width: size, height: size }]}
    >
      {localFile ? (
        <Image
          source={{ uri: localFile.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isError ? 'image-broken-variant' : 'image'}
          size={24}
          color="foregroundMuted"
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.divider,
  },
});

export default AttachmentThumbnail;
