import { VIEWER_PATH, type ViewerContent, ViewerOutcome } from '@payments-admin/contract';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components';
import { useSignedIn } from '@/stores/session';
import { DocumentProblem, type DocumentProps } from './DocumentProblem';
import { ViewerFrame } from './ViewerFrame';

// A browser does not say when a frame fails to load.
const GIVE_UP_MS = 60_000;

export function DocumentViewer({ content, ...props }: DocumentProps & { content: ViewerContent }) {
  const { server } = useSignedIn();
  const { name, contentType } = props.document;
  const [outcome, setOutcome] = useState<ViewerOutcome>();
  const payload = useMemo(
    () => JSON.stringify({ name, contentType, ...content }),
    [name, contentType, content],
  );

  useEffect(() => {
    if (outcome) return;
    const timer = setTimeout(() => setOutcome('unavailable'), GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  function hear(message: unknown): void {
    const said = ViewerOutcome.safeParse(message).data;
    if (!said) return;
    setOutcome(said);
    if (said === 'shown') props.onOpened();
  }

  if (outcome && outcome !== 'shown')
    return <DocumentProblem {...props} problem={outcome} onRetry={() => setOutcome(undefined)} />;

  return (
    <View className="flex-1">
      <ViewerFrame url={server + VIEWER_PATH} title={name} payload={payload} onMessage={hear} />
      {!outcome && (
        <View pointerEvents="none" className="absolute inset-0 justify-center">
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}
