// Saves a ledger entry, from its form or by confirming it, and says so when another device's change won.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { sameEntry, type EntryContent } from '@core/ledger';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { saveEntry, type EntryEdit } from '@/lib/ledger/entry-writes';
import type { LocalEntry } from '@/lib/ledger/stored-entries';

export function useEntrySave(id: string, original: LocalEntry | null): (content: EntryContent) => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useShowToast();
  const unanswered = useRef<EntryEdit | null>(null);

  return async (content) => {
    const tried = unanswered.current;
    if (!tried && original && !original.unsent && sameEntry(content, original)) return;
    const fresh = { id, content, original, savedAt: new Date().toISOString() };
    unanswered.current = tried && sameEntry(tried.content, content) ? tried : fresh;
    const stands = await saveEntry(account, unanswered.current);
    unanswered.current = null;
    if (!stands) toast(t('ledger.entry.lost'));
  };
}
