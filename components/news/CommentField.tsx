// Where a comment is written and sent.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, TextField } from '@/components/ui';
import type { CommentDraft } from '@/hooks/useCommentDraft';
import { useOffline } from '@/hooks/useHousehold';

export function CommentField({ body, setBody, send }: CommentDraft): ReactNode {
  const { t } = useTranslation();
  const { run, busy, errors } = send;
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
