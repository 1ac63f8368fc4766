// Enter code.
import type { ReactNode } from 'react';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { JoinSpaceSheet } from '@/components/space/JoinSpaceSheet';

export default function JoinSpaceRoute(): ReactNode {
  return (
    <AdultsOnly>
      <JoinSpaceSheet />
    </AdultsOnly>
  );
}
