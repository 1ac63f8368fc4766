// A post, the field for a comment, and its comments, newest first.
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayDeleteWriting, mayEditPost, type Comment, type Post } from '@core/news';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import { PagedList } from '@/components/shell/PagedList';
import { Button, Card, goBackOrHome, IconButton, PushedPage, Txt } from '@/components/ui';
import { GAP } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import type { CommentDraft } from '@/hooks/useCommentDraft';
import { useConfirmed } from '@/hooks/useConfirmed';
import { useOffline } from '@/hooks/useHousehold';
import { useRemotePages } from '@/hooks/useRemote';
import { commentsOn, deleteComment, deletePost } from '@/lib/api/news';
import { CommentField } from './CommentField';
import { Writing } from './Writing';

function Eraser({ kind, id, onDone }: { kind: 'post' | 'comment'; id: string; onDone?: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const question = {
    title: t(`news.${kind}.ask`),
    message: t(`news.${kind}.warning`),
    confirmLabel: t('common.delete'),
  };
  const erase = useConfirmed(question, () => (kind === 'post' ? deletePost : deleteComment)(account, id).then(onDone));
  return <IconButton icon={Trash} tone="quiet" label={t(`news.${kind}.delete`)} {...erase} />;
}

const CommentCard = memo(function CommentCard({
  comment,
  space,
}: {
  comment: Comment;
  space: HouseholdSpace;
}): ReactNode {
  const erasable = mayDeleteWriting({ userId: useAccount().userId, role: space.role }, comment);
  return (
    <Card>
      <Writing of={comment} space={space} action={erasable && <Eraser kind="comment" id={comment.id} />} />
    </Card>
  );
});

interface PostThreadProps {
  post: Post;
  space: HouseholdSpace;
  draft: CommentDraft;
}

export function PostThread({ post, space, draft }: PostThreadProps): ReactNode {
  const { t } = useTranslation();
  const reader = { userId: useAccount().userId, role: space.role };
  const offline = useOffline();
  const comments = useRemotePages(commentsOn(post));
  const edit = mayEditPost(reader, post) && (
    <Button
      small
      kind="secondary"
      label={t('common.edit')}
      disabled={offline}
      onPress={() => router.navigate(`/post/${post.id}/edit`)}
    />
  );
  return (
    <PushedPage typedTitle title={space.name} actions={edit} scroll={false}>
      <PagedList
        pages={comments}
        draw={(comment) => <CommentCard comment={comment} space={space} />}
        head={
          <View style={styles.head}>
            <Card>
              <Writing
                of={post}
                space={space}
                action={mayDeleteWriting(reader, post) && <Eraser kind="post" id={post.id} onDone={goBackOrHome} />}
              />
            </Card>
            {may(space.role, 'comment') && <CommentField {...draft} />}
            {post.commentCount > 0 && (
              <Txt variant="label" role="heading" aria-level={2}>
                {t('news.thread', { count: post.commentCount })}
              </Txt>
            )}
          </View>
        }
      />
    </PushedPage>
  );
}

const styles = StyleSheet.create({ head: { gap: GAP.sm } });
