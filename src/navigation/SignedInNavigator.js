import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { HOME_QUERY } from '../api/home';
import { useMemberQuery } from '../api/member';
import { OUTBOX_KEY_ROOT } from '../api/messageOutbox';
import { useSocket } from '../api/socket';
import Card from '../components/view/Card';
import QueryFallback from '../components/view/QueryFallback';
import useIsOnline from '../hooks/useIsOnline';
import { languageChanged } from '../redux/preferencesSlice';
import useSystemNotifications from '../screens/authorized/notifications/useSystemNotifications';
import SignOutRow from '../screens/authorized/profile/SignOutRow';
import { palette, spacing } from '../styles/theme';
import AudienceStack from './AudienceStack';
import { getAudience } from './screensByAudience';

const SignedInNavigator = () => {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const memberQuery = useMemberQuery();
  const language = memberQuery.data?.language;
  const audience = memberQuery.data && getAudience(memberQuery.data);
  useSystemNotifications(useSocket());

  useEffect(() => {
    if (language) {
      dispatch(languageChanged(language));
    }
  }, [dispatch, language]);

  // Most members start on Home, so it loads in parallel with the member. The others get a 403.
  useEffect(() => {
    if (memberQuery.isLoading) {
      queryClient.prefetchQuery(HOME_QUERY);
    }
  }, [queryClient, memberQuery.isLoading]);

  // A member without approval keeps no cached prices.
  useEffect(() => {
    if (audience && audience !== 'approved') {
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey }) => queryKey[0] !== OUTBOX_KEY_ROOT,
      });
    }
  }, [queryClient, audience]);

  if (!audience) {
    return (
      <SafeAreaView style={styles.fallback}>
        <QueryFallback query={memberQuery} placeholderShape="productList" />
        {(memberQuery.isError || !isOnline) && (
          <Card>
            <SignOutRow />
          </Card>
        )}
      </SafeAreaView>
    );
  }
  return <AudienceStack audience={audience} />;
};

const styles = StyleSheet.create({
  fallback: {
    flex: 1,
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: palette.canvas,
  },
});

export default SignedInNavigator;
