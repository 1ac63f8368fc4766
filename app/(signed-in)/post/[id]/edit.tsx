// Edits a post. Once open, the form keeps its text even if the post is deleted meanwhile.
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { postEdit, type Post } from '@core/news';
import { PostStandIn } from '@/components/news/PostStandIn';
import { TextSheet } from '@/components/space/TextSheet';
import { SheetPage } from '@/components/ui';
import { useFirstSeen } from '@/hooks/useFirstSeen';
import { useRemote } from '@/hooks/useRemote';
import { useSend } from '@/hooks/useSend';

export default function EditPostRoute(): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const path = `/posts/${encodeURIComponent(useLocalSearchParams<{ id: string }>().id)}`;
  const source = useRemote<Post>('news', path);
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
      onSave={(body) => send('PATCH', path, postEdit.parse({ body }))}
    />
  );
}
