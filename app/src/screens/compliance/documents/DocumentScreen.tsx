import { type CaseDetail, type CaseDocument, findDocument, formatOf } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlocksSkeleton, EmptyState, QueryView, Screen, shownData, useBottomInset } from '@/components';
import { useCase } from '@/hooks/useCompliance';
import { useDocument } from '@/hooks/useDocument';
import { dotted } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { markOpened } from '../review/useReview';
import { describeDocument } from './describe';
import { DocumentProblem, type DocumentProps } from './DocumentProblem';
import { DocumentViewer } from './DocumentViewer';

const PAGE_SKELETON = (
  <View className="w-full max-w-[900px] self-center p-3">
    <BlocksSkeleton heights={[480]} />
  </View>
);

function DocumentContent(props: DocumentProps & { caseId: string }) {
  const query = useDocument(props.caseId, props.document);
  if (query.isFetching) return PAGE_SKELETON;
  return (
    <QueryView quiet query={query} skeleton={PAGE_SKELETON}>
      {(content) =>
        content.problem ? (
          <DocumentProblem {...props} problem={content.problem} onRetry={query.refetch} />
        ) : (
          <DocumentViewer {...props} content={content} />
        )
      }
    </QueryView>
  );
}

function FoundDocument({ record, document }: { record: CaseDetail; document: CaseDocument }) {
  const props = { document, onOpened: () => markOpened(record, document) };
  if (!formatOf(document.contentType)) return <DocumentProblem {...props} problem="other_type" />;
  return <DocumentContent {...props} caseId={record.id} />;
}

export function DocumentScreen({ route: { params } }: ScreenProps<'CaseDocument'>) {
  const { t } = useTranslation();
  const query = useCase(params.id);
  const bottomInset = useBottomInset();
  const record = shownData(query);
  // The file is never swapped for its replacement while it is being read.
  const [sha256, setSha256] = useState(params.sha256);
  const document = record && findDocument(record, params.documentId, sha256);
  if (document && !sha256) setSha256(document.sha256);

  return (
    <Screen
      title={document?.name ?? t('compliance.documents.document')}
      subtitle={dotted(record?.merchantName, document && describeDocument(document))}
    >
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        <QueryView quiet query={query} skeleton={PAGE_SKELETON}>
          {(loaded) =>
            document ? (
              <FoundDocument record={loaded} document={document} />
            ) : (
              <EmptyState
                icon="help-outline"
                tone="neutral"
                title={t('kit.notFound')}
                hint={t('compliance.documents.gone')}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}
