import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ShelfIllustration from '../../components/icons/ShelfIllustration';
import ActionButton from '../../components/view/ActionButton';
import Row from '../../components/view/Row';
import Typography from '../../components/view/Typography';
import { languageChanged, selectLanguage } from '../../redux/preferencesSlice';
import { palette, radius, spacing } from '../../styles/theme';

const WelcomeHero = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);

  const handleSwitchLanguage = () =>
    dispatch(languageChanged(language === 'tr' ? 'en' : 'tr'));

  return (
    <View style={styles.hero}>
      <Row justify="space-between">
        <Typography variant="display" style={styles.brand}>
          {t('auth.brand')}
        </Typography>
        <ActionButton
          isCompact
          variant="secondary"
          label={t('auth.languages')}
          aria-label={t('auth.switchLanguage')}
          onPress={handleSwitchLanguage}
        />
      </Row>
      <Typography variant="heading">{t('auth.tagline')}</Typography>
      <View style={styles.shelf}>
        <ShelfIllustration height={88} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs,
    padding: spacing.xl,
    paddingTop: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: palette.accent,
  },
  brand: { fontSize: 38, lineHeight: 46 },
  shelf: {
    marginTop: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.accentTint,
  },
});

export default WelcomeHero;
