// A post's page. It holds the comment being typed, which stays to be copied if the post goes meanwhile.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@core/news';
import { PushedPage, TextField, useDiscardGuard } from '@/components/ui';
import { useSpace } from '@/hooks/useHousehold';
import { useRemote } from '@/hooks/useRemote';
import { PostStandIn } from './PostStandIn';
import { PostThread } from './PostThread';

export function PostPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const source = useRemote<Post>('news', `/posts/${encodeURIComponent(id)}`);
  const space = useSpace(source.data?.spaceId);
  const [body, setBody] = useState('');
  useDiscardGuard(body.trim() !== '');
  if (source.data && space) return <PostThread post={source.data} space={space} draft={{ body, setBody }} />;
  return (
    <PushedPage title={t('space.tabs.news')}>
      <PostStandIn {...source} />
      {body !== '' && <TextField multiline label={t('news.comment.unsent')} value={body} onChangeText={setBody} />}
    </PushedPage>
  );
}
