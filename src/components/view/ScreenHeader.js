import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Typography from './Typography';

/** A back button where the stack allows one, then `title` or `children`, then `action`. */
const ScreenHeader = ({ title, action, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const hasBackButton = useNavigationState(
    state => state.type === 'stack' && state.routes[0].key !== route.key,
  );

  return (
    <Row
      gap="xs"
      style={[styles.header, hasBackButton && styles.withBackButton]}
    >
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          size={28}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Column fill>
        {children ?? (
          <Typography variant="title" role="heading" numberOfLines={2}>
            {title}
          </Typography>
        )}
      </Column>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  withBackButton: { paddingLeft: spacing.xs },
});

export default ScreenHeader;
