// Finds the web addresses and phone numbers in a memo. Nothing but http, https and tel ever becomes a link.

export interface MemoPart {
  text: string;
  url?: string;
}

// A host is ASCII, so a Korean particle that follows it is left out. A path may hold any script.
const WEB = /\b(?:https?:\/\/|www\.)[a-z0-9][a-z0-9.-]*(?::\d+)?(?:[/?#][^\s<>"‘’“”「」]*)?/;
// 010-1234-5678, 02 123 4567, (02) 123-4567, 01012345678; +82 10-1234-5678; 213-555-0123; 1588-1234.
const PHONES = [
  /(?:\(0\d{1,3}\)|\b0\d{1,3}\)?)[ .-]?\d{3,4}[ .-]?\d{4}/,
  /\+\d{1,3}(?:[ .-]?\(?\d{1,4}\)?){1,2}?[ .-]?\d{3,4}[ .-]?\d{4}/,
  /(?:\(\d{3}\) ?|\b\d{3}[.-])\d{3}[.-]\d{4}/,
  /\b1[568]\d\d-\d{4}/,
];
// Digits that run on, as in a bank account's number, are no phone number.
const LINK = new RegExp(
  `(${WEB.source})|(?<!\\d[.-]?)(?:${PHONES.map(({ source }) => source).join('|')})(?![.-]?\\d)`,
  'gi',
);

const PARTICLE_AFTER_ASCII = /(?<=[a-z0-9])(?:에서|으로|[에로을를은는이가])$/i;

/** Drops what belongs to the sentence: closing punctuation, a bracket that the address did not open, a particle. */
function trimAddress(found: string): string {
  const closing = found.includes('(') ? /[.,;:!?'\]]+$/ : /[.,;:!?'\])]+$/;
  return found.replace(closing, '').replace(PARTICLE_AFTER_ASCII, '');
}

function webLink(found: string): MemoPart {
  const text = trimAddress(found);
  // Android finds no app for a scheme in capitals, which a keyboard gives at the start of a line.
  return { text, url: /^www/i.test(text) ? `https://${text}` : text.replace(/^\w+/, (scheme) => scheme.toLowerCase()) };
}

/** The parts, joined, are the memo. */
export function memoParts(memo: string): MemoPart[] {
  const parts: MemoPart[] = [];
  let read = 0;
  for (const { 0: found, 1: web, index } of memo.matchAll(LINK)) {
    const link = web ? webLink(found) : { text: found, url: `tel:${found.replace(/[^\d+]/g, '')}` };
    parts.push({ text: memo.slice(read, index) }, link);
    read = index + link.text.length;
  }
  return [...parts, { text: memo.slice(read) }].filter(({ text }) => text !== '');
}
