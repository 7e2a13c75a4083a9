import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { palette, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import Column from './Column';
import Row from './Row';
import Typography from './Typography';

const OfflineBanner = () => {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="foregroundInverse" />
      <Column fill>
        <Typography variant="captionStrong" color="foregroundInverse">
          {t('common.offline.banner')}
        </Typography>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: palette.surfaceInverse,
  },
});

export default OfflineBanner;
