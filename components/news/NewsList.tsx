// A space's posts, newest first.
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@core/news';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import { PagedList } from '@/components/shell/PagedList';
import { Card, EmptyNote, Tappable, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useRemotePages } from '@/hooks/useRemote';
import { postById, postsOf } from '@/lib/api/news';
import { keepAnswer } from '@/lib/sync/answers';
import { Writing } from './Writing';

const PREVIEW_LINES = 6;

const PostCard = memo(function PostCard({ post, space }: { post: Post; space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  // Handed on through the cache, so that its page shows at once, and offline too.
  const open = useAction(async () => {
    await keepAnswer(account, postById(post.id), post);
    router.navigate(`/post/${post.id}`);
  });
  return (
    <Tappable onPress={() => open.run()}>
      <Card>
        <Writing of={post} space={space} lines={PREVIEW_LINES} />
        <Txt variant="label" tone="wood">
          {t('news.comments', { count: post.commentCount })}
        </Txt>
      </Card>
    </Tappable>
  );
});

export function NewsList({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const posts = useRemotePages(postsOf(space.id));
  const write = { label: t('news.write'), onPress: () => router.navigate(`/post/new?space=${space.id}`) };
  return (
    <PagedList
      pages={posts}
      draw={(post) => <PostCard post={post} space={space} />}
      empty={
        <EmptyNote
          icon={MessageCircle}
          message={t('news.empty')}
          action={may(space.role, 'post') ? write : undefined}
        />
      }
    />
  );
}
