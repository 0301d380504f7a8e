import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would probe a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);
