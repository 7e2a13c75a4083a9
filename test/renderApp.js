import { act, render, waitFor } from '@testing-library/react-native';
import App from '../App';
import navigationRef from '../src/navigation/navigationRef';
import {
  buildConfiguration,
  buildMember,
  buildTokens,
} from './factories/member';
import { createFakeAdapters } from './fakeAdapters';
import api from './inMemoryApi';

/** Stores a refresh token of `member`, which the API accepts. */
export const storeSession = ({ secureStorage }, member) => {
  api.reply('POST /auth/refresh', buildTokens(member));
  return secureStorage.setSecret(
    JSON.stringify({ memberId: member.id, refreshToken: 'stored' }),
  );
};

/**
 * Renders the whole app, signed in as `member` (null for signed out), and opens `screenName`.
 * Returns the device adapters.
 */
export const renderApp = async ({
  member = buildMember(),
  screenName,
  params,
  adapters = createFakeAdapters(),
} = {}) => {
  api.reply('GET /configuration', buildConfiguration());
  if (member) {
    api.reply('GET /me', member);
    await storeSession(adapters, member);
  }

  render(<App deviceAdapters={adapters} apiUrl="https://api.raftan.example" />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (screenName) {
    await act(async () => navigationRef.navigate(screenName, params));
  }
  return adapters;
};
