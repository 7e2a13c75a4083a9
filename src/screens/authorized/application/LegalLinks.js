import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useConfigurationQuery } from '../../../api/configuration';
import LinkButton from '../../../components/view/LinkButton';
import RefetchErrorNotice from '../../../components/view/RefetchErrorNotice';
import Row from '../../../components/view/Row';

/** Links to the operator's privacy notice and membership terms. */
const LegalLinks = () => {
  const { t } = useTranslation();
  const { data: configuration, error, refetch } = useConfigurationQuery();

  if (!configuration && error) {
    return <RefetchErrorNotice error={error} onRetry={refetch} />;
  }
  return (
    <Row wrap gap="none" justify="space-evenly">
      <LinkButton
        role="link"
        icon="open-in-new"
        label={t('auth.privacyNotice')}
        disabled={!configuration}
        onPress={() => Linking.openURL(configuration.privacy_notice_url)}
      />
      <LinkButton
        role="link"
        icon="open-in-new"
        label={t('application.membershipTerms')}
        disabled={!configuration}
        onPress={() => Linking.openURL(configuration.membership_terms_url)}
      />
    </Row>
  );
};

export default LegalLinks;
