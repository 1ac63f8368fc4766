// A post and its comments.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostPage } from '@/components/news/PostPage';

export default function PostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostPage key={id} id={id} />;
}
