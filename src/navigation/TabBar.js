import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/icons/Icon';
import CountBadge from '../components/view/CountBadge';
import Touchable from '../components/view/Touchable';
import Typography from '../components/view/Typography';
import { palette, radius, spacing } from '../styles/theme';

const TABS = {
  Home: { labelKey: 'common.tabs.home', icon: 'home-variant' },
  Cart: { labelKey: 'common.tabs.cart', icon: 'cart' },
  Orders: {
    labelKey: 'common.tabs.orders',
    icon: 'package-variant-closed',
    inactiveIcon: 'package-variant-closed',
  },
  Selling: { labelKey: 'common.tabs.selling', icon: 'store' },
  Support: { labelKey: 'common.tabs.support', icon: 'chat' },
};

const Tab = ({ name, badgeCount, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { labelKey, icon, inactiveIcon = `${icon}-outline` } = TABS[name];
  const label = t(labelKey);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <View>
        <Icon
          name={isSelected ? icon : inactiveIcon}
          size={24}
          color={isSelected ? 'accent' : 'foregroundMuted'}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Typography
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'foreground' : 'foregroundMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, index) => (
      <Tab
        key={route.key}
        name={route.name}
        badgeCount={descriptors[route.key].options.tabBarBadge}
        isSelected={index === state.index}
        onPress={() => navigation.navigate(route.name)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 44,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.lg },
});

export default TabBar;
