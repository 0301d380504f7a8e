import { createElement, useImperativeHandle } from 'react';

/** What the app has posted to its web views. */
export const webViewMessages = [];

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewMessages.push(message) }));
  return createElement('WebView', props);
}
