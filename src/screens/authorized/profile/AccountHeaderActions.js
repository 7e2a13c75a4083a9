import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import NotificationBell from '../notifications/NotificationBell';

/** The header buttons of a member who has no tab bar. */
const AccountHeaderActions = ({ hasSupportButton }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="none">
      {hasSupportButton && (
        <IconButton
          icon="chat-outline"
          label={t('common.tabs.support')}
          onPress={() => navigation.navigate('Support')}
        />
      )}
      <NotificationBell />
      <IconButton
        icon="account-circle-outline"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </Row>
  );
};

export default AccountHeaderActions;
