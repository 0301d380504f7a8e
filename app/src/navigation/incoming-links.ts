import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Routes } from './types';

// The navigator exists only once someone is signed in, so a link that comes sooner waits here.
let waiting: Promise<string | null> | null = null;
let deliver: ((url: string) => void) | null = null;

/** Called each time that the app mounts, since Android can make a new Activity under the same JavaScript. */
export function watchIncomingLinks(): () => void {
  waiting = Linking.getInitialURL();
  const links = Linking.addEventListener('url', ({ url }) => {
    if (deliver) deliver(url);
    else waiting = Promise.resolve(url);
  });
  return () => links.remove();
}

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
