// A new post in the space that the link names.
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { postInput } from '@core/news';
import { TextSheet } from '@/components/space/TextSheet';
import { useSend } from '@/hooks/useSend';
import { freshId } from '@/lib/device/ids';

export default function NewPostRoute(): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const spaceId = useLocalSearchParams<{ space?: string }>().space;
  const [id] = useState(freshId);
  return (
    <TextSheet
      title={t('news.add')}
      label={t('news.post.label')}
      field="body"
      onSave={(body) => send('POST', '/posts', postInput.parse({ id, spaceId, body }))}
    />
  );
}
