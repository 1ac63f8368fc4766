// Opens an editor on a ledger record, or says that it is loading, failed to load, or is gone.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote, goBackOrHome, PendingNote, SheetPage } from '@/components/ui';
import type { Remote } from '@/hooks/useRemote';

interface OnceFoundProps<Found> {
  title: string;
  /** Its `data` is null when the record is gone. */
  source: Remote<Found | null>;
  children: (found: Found) => ReactNode;
}

/** The editor stays with its text, whatever becomes of the record meanwhile. */
export function OnceFound<Found>({ title, source, children }: OnceFoundProps<Found>): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Found>();
  if (!opened && source.data) setOpened(source.data);
  if (opened) return children(opened);
  return (
    <SheetPage title={title}>
      {source.data === null ? (
        <EmptyNote message={t('ledger.gone')} action={{ label: t('common.close'), onPress: goBackOrHome }} />
      ) : (
        <PendingNote source={source} />
      )}
    </SheetPage>
  );
}

export function oneOf<Item extends { id: string }>(list: Remote<Item[]>, id: string): Remote<Item | null> {
  return { ...list, data: list.data && (list.data.find((item) => item.id === id) ?? null) };
}
