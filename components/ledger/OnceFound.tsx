// Opens an editor on a ledger record, or says that it is loading, failed to load, or is gone.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote, goBackOrHome, PendingNote, SheetPage } from '@/components/ui';
import { useLastSeen } from '@/hooks/useLastSeen';
import type { Remote } from '@/hooks/useRemote';

interface OnceFoundProps<Found> {
  title: string;
  /** Its `data` is null when the record is gone. */
  source: Remote<Found | null>;
  children: (found: Found, deleted: boolean) => ReactNode;
}

/** The editor stays with its text, whatever becomes of the record meanwhile. */
export function OnceFound<Found extends object>({ title, source, children }: OnceFoundProps<Found>): ReactNode {
  const { t } = useTranslation();
  const found = useLastSeen(source.data);
  if (found) return children(found, source.data === null);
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
