import { useTranslation } from 'react-i18next';
import { CountBadge } from '@/components';
import { useUnreadConversations } from '@/hooks/useInbox';
import { ListDetail } from '@/navigation/ListDetail';
import { ConversationList } from './ConversationList';
import { Thread } from './Thread';

export const InboxBadge = () => <CountBadge count={useUnreadConversations()} />;

export function InboxScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<ConversationList />}
      detail={(id) => <Thread id={id} />}
      placeholder={{ icon: 'chatbubbles-outline', title: t('inbox.choose'), hint: t('inbox.chooseHint') }}
    />
  );
}
