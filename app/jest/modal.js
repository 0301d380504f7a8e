// As on iOS, dismissing a modal takes a moment, and one that is presented meanwhile never appears.
import { createElement, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

let beingDismissed = 0;

export default function Modal(props) {
  const [isLost, setLost] = useState(false);
  const latest = useRef(props);
  latest.current = props;

  useLayoutEffect(() => {
    if (Platform.OS !== 'ios' || !props.visible) return;
    if (beingDismissed > 0) return setLost(true);
    return () => {
      beingDismissed += 1;
      setImmediate(() => {
        beingDismissed -= 1;
        if (!latest.current.visible) latest.current.onDismiss?.();
      });
    };
  }, [props.visible]);

  return props.visible && !isLost ? createElement('Modal', props) : null;
}
