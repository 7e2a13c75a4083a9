import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { version } from '../../package.json';
import { showErrorToast } from '../components/view/ToastHost';
import { useDeviceAdapters } from '../device/DeviceAdaptersContext';
import { getSessionMemberId } from './sessionTokens';

const STORAGE_KEY = 'queryCache';
const STALE_MS = 15 * 1000;
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          error.code === 'network' && failureCount < 1,
      },
      // An offline mutation fails at once and is never queued.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, variables, context, mutation) => {
        if (!mutation.meta?.showsErrorInline) {
          showErrorToast(error);
        }
      },
    }),
  });

const createPersistOptions = (storage, memberId) => ({
  persister: createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      ...storage,
      // Writes are throttled, so one can arrive after its member signed out.
      setItem: async (key, value) => {
        if (memberId !== null && memberId === getSessionMemberId()) {
          await storage.setItem(key, value);
        }
      },
    },
  }),
  // A stored cache with another buster is erased, not restored.
  buster: `${version}:${memberId}`,
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: query =>
      Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: {
    defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } },
  },
});

export const eraseStoredCache = storage => storage.removeItem(STORAGE_KEY);

/** One query cache per member. Give it `key={memberId}`. */
const MemberQueryProvider = ({ memberId, children }) => {
  const { storage } = useDeviceAdapters();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(storage, memberId),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
};

export default MemberQueryProvider;
