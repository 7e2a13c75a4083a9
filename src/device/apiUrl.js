import Config from 'react-native-config';

/** Returns the API_URL of the build's .env file. A release build accepts only HTTPS. */
export const readApiUrl = () => {
  const pattern = __DEV__ ? /^https?:\/\// : /^https:\/\//;
  if (!pattern.test(Config.API_URL)) {
    throw new Error(`API_URL=${Config.API_URL} does not match ${pattern}`);
  }
  return Config.API_URL.replace(/\/$/, '');
};
