// A post, the field for a comment, and its comments, newest first.
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commentInput, mayDeleteComment, mayDeletePost, mayEditPost, type Comment, type Post } from '@core/news';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import {
  Button,
  Card,
  goBackOrHome,
  IconButton,
  PageList,
  PushedPage,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import { GAP } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { useRemotePages } from '@/hooks/useRemote';
import { useConfirmed, useSend } from '@/hooks/useSpaceChange';
import { freshId } from '@/lib/device/ids';
import { PagesFoot } from './PagesFoot';
import { Writing } from './Writing';

function Eraser({ kind, id, onDone }: { kind: 'post' | 'comment'; id: string; onDone?: () => void }): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const question = {
    title: t(`news.${kind}.ask`),
    message: t(`news.${kind}.warning`),
    confirmLabel: t('common.delete'),
  };
  const erase = useConfirmed(question, () => send('DELETE', `/${kind}s/${id}`).then(onDone));
  return <IconButton icon={Trash} tone="quiet" label={t(`news.${kind}.delete`)} {...erase} />;
}

function CommentField({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const [id, setId] = useState(freshId);
  const [body, setBody] = useState('');
  useDiscardGuard(body.trim() !== '');
  const { run, busy, errors } = useAction(async () => {
    await send('POST', '/comments', commentInput.parse({ id, postId, body }));
    setId(freshId());
    setBody((typed) => (typed === body ? '' : typed));
  }, ['body']);
  return (
    <>
      <TextField multiline label={t('news.comment.label')} error={errors.body} value={body} onChangeText={setBody} />
      <Button
        small
        label={t('news.comment.send')}
        busy={busy}
        disabled={useOffline()}
        onPress={run}
        style={styles.send}
      />
    </>
  );
}

const CommentCard = memo(function CommentCard({
  comment,
  space,
}: {
  comment: Comment;
  space: HouseholdSpace;
}): ReactNode {
  const erasable = mayDeleteComment({ userId: useAccount().userId, role: space.role }, comment);
  return (
    <Card>
      <Writing of={comment} space={space} action={erasable && <Eraser kind="comment" id={comment.id} />} />
    </Card>
  );
});

export function PostThread({ post, space }: { post: Post; space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const reader = { userId: useAccount().userId, role: space.role };
  const offline = useOffline();
  const comments = useRemotePages<Comment>('news', `/comments?postId=${post.id}`, space.id);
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
      <PageList
        data={comments.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentCard comment={item} space={space} />}
        onEndReached={comments.loadMore}
        ListHeaderComponent={
          <View style={styles.head}>
            <Card>
              <Writing
                of={post}
                space={space}
                action={mayDeletePost(reader, post) && <Eraser kind="post" id={post.id} onDone={goBackOrHome} />}
              />
            </Card>
            {may(space.role, 'comment') && <CommentField postId={post.id} />}
          </View>
        }
        ListFooterComponent={<PagesFoot {...comments} />}
      />
    </PushedPage>
  );
}

const styles = StyleSheet.create({ head: { gap: GAP.sm }, send: { alignSelf: 'flex-end' } });
