import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Routes } from './types';

// The navigator exists only once someone is signed in, so a link that comes sooner waits here.
let waiting: Promise<string | null> | null = Linking.getInitialURL();
let deliver: ((url: string) => void) | null = null;

Linking.addEventListener('url', ({ url }) => {
  if (deliver) deliver(url);
  else waiting = Promise.resolve(url);
});

export const incomingLinks: Partial<LinkingOptions<Routes>> = {
  getInitialURL() {
    const link = waiting;
    waiting = null;
    return link;
  },
  subscribe(listener) {
    deliver = listener;
    return () => {
      deliver = null;
    };
  },
};
