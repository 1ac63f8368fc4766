// A post's page. It holds the comment being typed, which stays to be copied if the post goes meanwhile.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedPage, TextField, useDiscardGuard } from '@/components/ui';
import { useCommentDraft } from '@/hooks/useCommentDraft';
import { useSpace } from '@/hooks/useHousehold';
import { useRemote } from '@/hooks/useRemote';
import { postById } from '@/lib/api/news';
import { PostStandIn } from './PostStandIn';
import { PostThread } from './PostThread';

export function PostPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const source = useRemote(postById(id));
  const space = useSpace(source.data?.spaceId);
  const draft = useCommentDraft(id);
  const { body, setBody, send } = draft;
  useDiscardGuard(body.trim() !== '', send.busy || send.unconfirmed);
  if (source.data && space) return <PostThread post={source.data} space={space} draft={draft} />;
  return (
    <PushedPage title={t('space.tabs.news')}>
      <PostStandIn {...source} />
      {body !== '' && <TextField multiline label={t('news.comment.unsent')} value={body} onChangeText={setBody} />}
    </PushedPage>
  );
}
