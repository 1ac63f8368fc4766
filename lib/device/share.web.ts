// The browser's share sheet, or the clipboard where it has none.
import type { ShareOutcome } from './share';

export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
