// Edits a post. Once open, the form keeps its text even if the post is deleted meanwhile.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostStandIn } from '@/components/news/PostStandIn';
import { TextSheet } from '@/components/space/TextSheet';
import { SheetPage } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useFirstSeen } from '@/hooks/useFirstSeen';
import { useRemote } from '@/hooks/useRemote';
import { editPost, postById } from '@/lib/api/news';

export default function EditPostRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useRemote(postById(id));
  const opened = useFirstSeen(source.data);
  if (!opened)
    return (
      <SheetPage title={t('news.edit')}>
        <PostStandIn {...source} />
      </SheetPage>
    );
  return (
    <TextSheet
      title={t('news.edit')}
      label={t('news.post.label')}
      field="body"
      initial={opened.body}
      onSave={(body) => editPost(account, id, body)}
    />
  );
}
