import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getUploadFile, PDF_TYPE } from '../../api/uploads';
import { CONTROL_HEIGHT, palette, radius, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Column from './Column';
import Touchable from './Touchable';
import Typography from './Typography';

/** An Upload's name, as a button that opens it. */
const AttachmentRow = ({ upload }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('profile.attachments.open', { name: upload.file_name })}
      onPress={() => navigation.navigate('FileViewer', getUploadFile(upload))}
      style={styles.row}
    >
      <Icon
        name={upload.content_type === PDF_TYPE ? 'file-pdf-box' : 'image'}
        size={24}
        color="accentForeground"
      />
      <Column fill>
        <Typography
          variant="bodyStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {upload.file_name}
        </Typography>
      </Column>
      <Typography variant="bodyStrong" color="accentForeground">
        {t('profile.attachments.view')}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radius.card,
    backgroundColor: palette.accentTint,
  },
});

export default AttachmentRow;
