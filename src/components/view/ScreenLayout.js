import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useRefreshControl from '../../hooks/useRefreshControl';
import { palette, spacing } from '../../styles/theme';
import OfflineBanner from './OfflineBanner';
import OfflineReason from './OfflineReason';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: safe areas, header, offline banner, content and sticky footer.
 * `header` replaces the default header and pads the top inset itself. Forms set `isSurface`.
 */
const ScreenLayout = ({
  title,
  headerAction,
  headerContent,
  subheader,
  header,
  footer,
  onRefresh,
  isScrollable = true,
  isSurface,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View
      style={[
        styles.fill,
        isSurface || footer ? styles.surface : styles.canvas,
        { paddingBottom: bottomInset },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ?? (
          <View style={[styles.surface, { paddingTop: insets.top }]}>
            <ScreenHeader title={title} action={headerAction}>
              {headerContent}
            </ScreenHeader>
            {subheader}
          </View>
        )}
        <OfflineBanner />
        <View style={[styles.fill, isSurface ? styles.surface : styles.canvas]}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {Boolean(footer) && (
          <View style={styles.footer}>
            {footer}
            <OfflineReason />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { backgroundColor: palette.canvas },
  fill: { flex: 1 },
  surface: { backgroundColor: palette.surface },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
});

export default ScreenLayout;
