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

/**
 * Set `isOffline`, `losesReply` to a test of a request's axios config, or `losesFrame` to one of a frame.
 * `rewritesReply(config, body)` stands in for another release of the server.
 */
const network = { isOffline: false, losesReply: null, losesFrame: null, rewritesReply: null };
const send = axios.getAdapter('http');

axios.defaults.adapter = async (config) => {
  const silence = new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, config);
  if (network.isOffline) throw silence;
  const reply = await send({ ...config, proxy: false });
  if (network.losesReply?.(config)) throw silence;
  return { ...reply, data: network.rewritesReply?.(config, reply.data) ?? reply.data };
};

const sockets = new Set();

globalThis.WebSocket = class extends require('ws') {
  constructor(url) {
    super(url);
    sockets.add(this);
    this.once('close', () => sockets.delete(this));
  }

  send(frame) {
    if (network.isOffline) this.terminate();
    else super.send(frame);
  }

  emit(type, ...details) {
    if (type === 'message' && (network.isOffline || network.losesFrame?.(JSON.parse(details[0]))))
      return false;
    return super.emit(type, ...details);
  }
};

/** Each prompt stays open until the test calls `answer`, with nothing to pass or with an error's name. */
const biometrics = {
  hasHardware: true,
  isEnrolled: true,
  prompts: [],
  answer: (error) => biometrics.prompts.shift()(error ? { success: false, error } : { success: true }),
};

module.exports = {
  biometrics,
  dropSockets: () => sockets.forEach((socket) => socket.terminate()),
  keychain: new Map(),
  network,
  openLink: (path) => emitLinking('url', { url: `payments-admin:/${path}` }),
  setLaunchLink(path) {
    Linking.getInitialURL = async () => (path ? `payments-admin:/${path}` : null);
  },
  setAppState(state) {
    AppState.currentState = state;
    emitAppState('change', state);
  },
  setWindow(width, height) {
    const size = { width, height, scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
  },
};
