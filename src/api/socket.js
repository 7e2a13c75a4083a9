import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';
import { callWithAccessToken } from './sessionTokens';
import { getApiUrl } from './transport';

const RECONNECT_DELAY_MS = 5000;

const connectWithToken = (socket, accessToken) =>
  new Promise((resolve, reject) => {
    socket.off('connect_error');
    socket.off('disconnect');
    socket.once('connect', resolve);
    socket.once('disconnect', reason =>
      reject(new Error(`socket closed: reason=${reason}`)),
    );
    // The server answered and refused the token if the socket is no longer active.
    socket.once('connect_error', error =>
      reject(Object.assign(error, { status: socket.active ? undefined : 401 })),
    );
    socket.auth = { access_token: accessToken };
    socket.connect();
  });

/** Keeps `socket` connected until the returned function is called. */
const maintainConnection = socket => {
  let isStopped = false;
  let isConnecting = false;

  const connect = async () => {
    if (socket.connected || isConnecting || !onlineManager.isOnline()) {
      return;
    }
    isConnecting = true;
    // The interval below retries a failed attempt.
    await callWithAccessToken(
      token => isStopped || connectWithToken(socket, token),
    ).catch(() => socket.disconnect());
    isConnecting = false;
  };

  const handleNetworkChange = isOnline => {
    if (isOnline) {
      connect();
    } else if (socket.connected) {
      // A socket can take a minute to notice a lost network, and misses events meanwhile.
      socket.disconnect();
    }
  };

  const interval = setInterval(connect, RECONNECT_DELAY_MS);
  const subscriptions = [
    onlineManager.subscribe(handleNetworkChange),
    focusManager.subscribe(connect),
  ];
  connect();

  return () => {
    isStopped = true;
    clearInterval(interval);
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
  };
};

/** Opens the member's socket, and fetches a query again when the server reports a change. */
export const useSocket = () => {
  const queryClient = useQueryClient();
  const [socket] = useState(() =>
    io(getApiUrl(), {
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
    }),
  );

  useEffect(() => {
    const handleChange = ({ resource }) =>
      queryClient.invalidateQueries({ queryKey: [resource] });
    // Changes made while the socket was closed were not reported.
    const handleConnect = () =>
      queryClient.invalidateQueries({}, { cancelRefetch: false });
    socket.on('changed', handleChange);
    socket.on('connect', handleConnect);
    const stopConnection = maintainConnection(socket);

    return () => {
      stopConnection();
      socket.off('changed', handleChange);
      socket.off('connect', handleConnect);
    };
  }, [socket, queryClient]);

  return socket;
};
