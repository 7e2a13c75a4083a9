import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import api from './inMemoryApi';

export const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

/** Resolves to the bodies of the requests to `route`, once there are `count` of them. */
export const waitForRequestBodies = async (route, count) => {
  await waitFor(() => expect(api.listRequests(route)).toHaveLength(count));
  return api.listRequests(route).map(request => request.body);
};

/** Resolves to the body of the only request to `route`. */
export const waitForRequestBody = async route =>
  (await waitForRequestBodies(route, 1))[0];
