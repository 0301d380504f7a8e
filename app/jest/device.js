// What a test can do to the phone: open a link, leave the app, change the window, cut the network.
const axios = require('axios');
const { AppState, Dimensions, Linking } = require('react-native');

function fakeEvents(module) {
  const listeners = new Set();
  module.addEventListener = (type, listener) => {
    const entry = { type, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  };
  return (type, event) => [...listeners].forEach((entry) => entry.type === type && entry.listener(event));
}

const emitLinking = fakeEvents(Linking);
const emitAppState = fakeEvents(AppState);

/** Set `isOffline`, or `losesReply` to a test of a request's axios config. */
const network = { isOffline: false, losesReply: null };
const send = axios.getAdapter('http');

axios.defaults.adapter = async (config) => {
  const silence = new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, config);
  if (network.isOffline) throw silence;
  const reply = await send({ ...config, proxy: false });
  if (network.losesReply?.(config)) throw silence;
  return reply;
};

module.exports = {
  keychain: new Map(),
  network,
  openLink: (path) => emitLinking('url', { url: `payments-admin:/${path}` }),
  setAppState(state) {
    AppState.currentState = state;
    emitAppState('change', state);
  },
  setWindow(width, height) {
    const size = { width, height, scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
  },
};
