// A space's posts, newest first.
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@core/news';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import { Card, EmptyNote, PageList, Tappable, Txt } from '@/components/ui';
import { useRemotePages } from '@/hooks/useRemote';
import { PagesFoot } from './PagesFoot';
import { Writing } from './Writing';

const PostCard = memo(function PostCard({ post, space }: { post: Post; space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tappable onPress={() => router.navigate(`/post/${post.id}`)}>
      <Card>
        <Writing of={post} space={space} />
        <Txt variant="label" tone="wood">
          {t('news.comments', { count: post.commentCount })}
        </Txt>
      </Card>
    </Tappable>
  );
});

export function NewsList({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const posts = useRemotePages<Post>('news', `/posts?spaceId=${space.id}`, space.id);
  const write = { label: t('news.write'), onPress: () => router.navigate(`/post/new?space=${space.id}`) };
  return (
    <PageList
      data={posts.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PostCard post={item} space={space} />}
      onEndReached={posts.loadMore}
      ListEmptyComponent={
        posts.data && (
          <EmptyNote
            icon={MessageCircle}
            message={t('news.empty')}
            action={may(space.role, 'post') ? write : undefined}
          />
        )
      }
      ListFooterComponent={<PagesFoot {...posts} />}
    />
  );
}
