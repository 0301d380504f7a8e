import { type CaseDocument, VIEWER_PATH, ViewerOutcome } from '@payments-admin/contract';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Spinner } from '@/components';
import { useSignedIn } from '@/stores/session';
import { nameType } from './describe';
import { ViewerFrame } from './ViewerFrame';

// A browser does not say when a frame fails to load.
const GIVE_UP_MS = 60_000;

interface DocumentViewerProps {
  document: CaseDocument;
  base64: string;
  /** The officer has the file in front of them, or the reason why it can never be. */
  onOpened(): void;
}

export function DocumentViewer({ document, base64, onOpened }: DocumentViewerProps) {
  const { t } = useTranslation();
  const { server } = useSignedIn();
  const { name, contentType } = document;
  const [outcome, setOutcome] = useState<ViewerOutcome>();
  const payload = useMemo(() => JSON.stringify({ name, contentType, base64 }), [name, contentType, base64]);

  useEffect(() => {
    if (outcome) return;
    const timer = setTimeout(() => setOutcome('unavailable'), GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  function hear(message: unknown): void {
    const said = ViewerOutcome.safeParse(message).data;
    if (!said) return;
    setOutcome(said);
    if (said !== 'unavailable') onOpened();
  }

  if (outcome && outcome !== 'shown') {
    return (
      <EmptyState
        icon="document-lock-outline"
        tone="warning"
        title={t('compliance.documents.problem')}
        hint={t(`compliance.documents.${outcome}`, { type: nameType(contentType) })}
        action={
          outcome === 'unavailable' && (
            <Button
              variant="tonal"
              icon="refresh"
              label={t('kit.retry')}
              onPress={() => setOutcome(undefined)}
            />
          )
        }
      />
    );
  }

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
