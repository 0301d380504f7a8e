import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { ViewerFrameProps } from './frame';

export function ViewerFrame({ url, title, payload, onMessage }: ViewerFrameProps) {
  const view = useRef<WebView>(null);
  const fail = (): void => onMessage('unavailable');

  return (
    <WebView
      ref={view}
      incognito
      accessibilityLabel={title}
      source={{ uri: url }}
      // The library opens in the browser whatever is not listed here, so all is listed and then refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => new URL(request.url).href === new URL(url).href}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onMessage={({ nativeEvent: { data } }) =>
        data === 'ready' ? view.current?.postMessage(payload) : onMessage(data)
      }
      onError={fail}
      onHttpError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
