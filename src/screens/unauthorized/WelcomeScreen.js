import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useRequestCode } from '../../api/auth';
import { useConfigurationQuery } from '../../api/configuration';
import FormTextField from '../../components/form/FormTextField';
import IconTile from '../../components/icons/IconTile';
import ActionButton from '../../components/view/ActionButton';
import Column from '../../components/view/Column';
import LinkButton from '../../components/view/LinkButton';
import OfflineReason from '../../components/view/OfflineReason';
import Row from '../../components/view/Row';
import ScreenLayout from '../../components/view/ScreenLayout';
import Typography from '../../components/view/Typography';
import useValidatedForm from '../../hooks/useValidatedForm';
import { palette, spacing } from '../../styles/theme';
import WelcomeHero from './WelcomeHero';

const BENEFITS = [
  { icon: 'shield-check', textKey: 'auth.benefits.verified' },
  { icon: 'lock-check', textKey: 'auth.benefits.escrow' },
  { icon: 'truck-fast', textKey: 'auth.benefits.shipping' },
];

const createSchema = t =>
  z.object({
    email: z
      .string()
      .trim()
      .regex(/^\S+@\S+\.\S+$/, t('auth.invalidEmail')),
  });

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const configuration = useConfigurationQuery().data;
  const requestCode = useRequestCode();
  const form = useValidatedForm(createSchema(t), { email: '' });

  const handleSubmit = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: form.showFieldErrors,
    }),
  );

  return (
    <ScreenLayout
      isSurface
      isScrollable={false}
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <WelcomeHero />
        <Column gap="md" style={styles.content}>
          <Typography variant="display" role="heading">
            {t('auth.welcome')}
          </Typography>
          {BENEFITS.map(({ icon, textKey }) => (
            <Row key={icon} gap="md">
              <IconTile name={icon} />
              <Column fill>
                <Typography>{t(textKey)}</Typography>
              </Column>
            </Row>
          ))}
          <Column gap="md" style={styles.form}>
            <FormTextField
              control={form.control}
              name="email"
              label={t('auth.email')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={handleSubmit}
            />
            <ActionButton
              requiresNetwork
              label={t('auth.sendCode')}
              isLoading={requestCode.isPending}
              onPress={handleSubmit}
            />
            <OfflineReason />
          </Column>
          <Column>
            <Typography
              variant="caption"
              color="foregroundMuted"
              align="center"
            >
              {t('auth.applyHint')}
            </Typography>
            {configuration && (
              <LinkButton
                role="link"
                label={t('auth.privacyNotice')}
                onPress={() =>
                  Linking.openURL(configuration.privacy_notice_url)
                }
              />
            )}
          </Column>
        </Column>
      </ScrollView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  statusBar: { backgroundColor: palette.accent },
  content: { padding: spacing.xl },
  form: { marginTop: spacing.sm },
});

export default WelcomeScreen;
