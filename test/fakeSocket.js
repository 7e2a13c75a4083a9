import { EventEmitter } from 'node:events';

let latestSocket;

export const createFakeSocket = () => {
  const socket = new EventEmitter();
  latestSocket = Object.assign(socket, {
    connected: false,
    connect: () => {
      socket.connected = true;
      socket.emit('connect');
    },
    disconnect: () => {
      socket.connected = false;
    },
    off: (event, listener) =>
      listener
        ? socket.removeListener(event, listener)
        : socket.removeAllListeners(event),
  });
  return socket;
};

/** The app's socket; `emit` delivers an event from the server. */
export const getSocket = () => latestSocket;
