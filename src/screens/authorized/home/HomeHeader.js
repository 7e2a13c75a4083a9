import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../../../api/member';
import ScanButton from '../../../components/form/ScanButton';
import Icon from '../../../components/icons/Icon';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useIsOnline from '../../../hooks/useIsOnline';
import {
  MIN_TOUCH_SIZE,
  palette,
  radius,
  spacing,
} from '../../../styles/theme';
import { getIstanbulNow } from '../../../utils/dates';
import { formatGtin } from '../../../utils/gtin';
import { createMonogram } from '../../../utils/text';
import NotificationBell from '../notifications/NotificationBell';

const getDayPeriod = () => {
  const hour = getIstanbulNow().getHours();
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
};

const HomeHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { pharmacy } = useMember();
  const isOnline = useIsOnline();
  const dayPeriod = getDayPeriod();

  return (
    <View
      style={[
        styles.header,
        isOnline && styles.roundedHeader,
        { paddingTop: insets.top + spacing.md },
      ]}
    >
      <Row>
        <Column fill>
          <Typography variant="caption">
            {t(`home.greetings.${dayPeriod}`)}
          </Typography>
          <Typography variant="titleStrong" role="heading" numberOfLines={1}>
            {pharmacy.name}
          </Typography>
        </Column>
        <NotificationBell />
        <Touchable
          aria-label={t('home.profile')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.profile}
        >
          <Typography variant="bodyStrong" allowFontScaling={false}>
            {createMonogram(pharmacy.name)}
          </Typography>
        </Touchable>
      </Row>
      <Row gap="none" style={styles.searchBar}>
        <Touchable
          onPress={() => navigation.navigate('Search', { shouldFocus: true })}
          style={styles.searchButton}
        >
          <Icon name="magnify" size={22} color="foregroundMuted" />
          <Column fill>
            <Typography
              variant="input"
              color="foregroundMuted"
              numberOfLines={1}
            >
              {t('search.placeholder')}
            </Typography>
          </Column>
        </Touchable>
        <ScanButton
          onScan={({ gtin }) =>
            navigation.navigate('Search', { query: formatGtin(gtin) })
          }
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: palette.accent,
  },
  // Offline, the banner joins the header's lower edge.
  roundedHeader: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  profile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
  searchBar: { borderRadius: radius.card, backgroundColor: palette.surface },
  searchButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
});

export default HomeHeader;
