// Create space.
import type { ReactNode } from 'react';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { NewSpaceSheet } from '@/components/space/NewSpaceSheet';

export default function NewSpaceRoute(): ReactNode {
  return (
    <AdultsOnly>
      <NewSpaceSheet />
    </AdultsOnly>
  );
}
