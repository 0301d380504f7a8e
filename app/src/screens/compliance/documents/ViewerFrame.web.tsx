import { useEffect, useEffectEvent, useRef } from 'react';
import type { ViewerFrameProps } from './frame';

export function ViewerFrame({ url, title, payload, onMessage }: ViewerFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  const hear = useEffectEvent(({ source, data }: MessageEvent) => {
    const page = frame.current?.contentWindow;
    if (!page || source !== page) return;
    // A sandboxed page has no origin to address.
    if (data === 'ready') page.postMessage(payload, '*');
    else onMessage(data);
  });

  useEffect(() => {
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, []);

  return (
    // Without `allow-same-origin`, nothing in it can reach the app's storage or page.
    <iframe
      ref={frame}
      title={title}
      src={url}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0, colorScheme: 'light' }}
    />
  );
}
