// A post and its comments.
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@core/news';
import { PostStandIn } from '@/components/news/PostStandIn';
import { PostThread } from '@/components/news/PostThread';
import { PushedPage } from '@/components/ui';
import { useSpace } from '@/hooks/useHousehold';
import { useRemote } from '@/hooks/useRemote';

export default function PostRoute(): ReactNode {
  const { t } = useTranslation();
  const source = useRemote<Post>('news', `/posts/${encodeURIComponent(useLocalSearchParams<{ id: string }>().id)}`);
  const space = useSpace(source.data?.spaceId);
  if (source.data && space) return <PostThread key={source.data.id} post={source.data} space={space} />;
  return (
    <PushedPage title={t('space.tabs.news')}>
      <PostStandIn {...source} />
    </PushedPage>
  );
}
