// Where a comment is written and sent.
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { commentInput } from '@core/news';
import { Button, TextField } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { useSend } from '@/hooks/useSend';
import { freshId } from '@/lib/device/ids';

export interface CommentDraft {
  body: string;
  setBody: Dispatch<SetStateAction<string>>;
}

export function CommentField({ postId, body, setBody }: CommentDraft & { postId: string }): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const [id, setId] = useState(freshId);
  const { run, busy, errors } = useAction(
    async () => {
      await send('POST', '/comments', commentInput.parse({ id, postId, body }));
      setId(freshId());
      setBody((typed) => (typed === body ? '' : typed));
    },
    { body },
  );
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

const styles = StyleSheet.create({ send: { alignSelf: 'flex-end' } });
