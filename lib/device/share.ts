// The system's share sheet. The library is loaded on first use, since it needs a development build.

/** `copied` is a browser's outcome when it has no share sheet. */
export type ShareOutcome = 'offered' | 'copied';

export async function shareText(message: string): Promise<ShareOutcome> {
  const { default: sheet } = await import('react-native-share');
  await sheet.open({ message, failOnCancel: false });
  return 'offered';
}
