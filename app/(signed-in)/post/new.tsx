// A new post in the space that the link names.
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '@/components/space/TextSheet';
import { useAccount } from '@/contexts/AccountContext';
import { addPost } from '@/lib/api/news';
import { freshId } from '@/lib/device/ids';

export default function NewPostRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const spaceId = useLocalSearchParams<{ space: string }>().space;
  const [id] = useState(freshId);
  return (
    <TextSheet
      title={t('news.add')}
      label={t('news.post.label')}
      field="body"
      onSave={(body) => addPost(account, { id, spaceId, body })}
    />
  );
}
