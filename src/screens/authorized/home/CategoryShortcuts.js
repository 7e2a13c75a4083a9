import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PackageIllustration, {
  PRODUCT_CATEGORIES,
} from '../../../components/icons/PackageIllustration';
import HorizontalScroller from '../../../components/view/HorizontalScroller';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import { spacing } from '../../../styles/theme';

const CategoryShortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HorizontalScroller>
      {PRODUCT_CATEGORIES.map(category => (
        <Touchable
          key={category}
          aria-label={t(`common.categories.${category}`)}
          onPress={() => navigation.navigate('Search', { category })}
          style={styles.shortcut}
        >
          <PackageIllustration category={category} size={60} />
          <Typography variant="captionStrong">
            {t(`home.categories.${category}`)}
          </Typography>
        </Touchable>
      ))}
    </HorizontalScroller>
  );
};

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: spacing.xs },
});

export default CategoryShortcuts;
