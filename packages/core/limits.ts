// Every stated limit. Lengths count characters as a person sees them.
export const LIMITS = {
  title: 100,
  memo: 2000,
  displayName: 30,
  spaceName: 30,
  post: 2000,
  comment: 500,
  categoryName: 20,
  amount: 1_000_000_000,
  firstYear: 1900,
  lastYear: 2200,
  spacesPerPerson: 50,
  membersPerSpace: 100,
  membersPerCouple: 2,
  /** Unused, unexpired invites of one space. Its pending link codes have the same limit. */
  openCodesPerSpace: 100,
  commentsPerPost: 1000,
  categoriesPerPerson: 200,
  recurringPerPerson: 200,
  /** How far from this month a recurring item makes entries, in either direction. */
  recurringYears: 10,
  entriesPerMonth: 3000,
  sessionsPerPerson: 50,
  socketsPerSession: 8,
  /** Older items are dropped. */
  inboxItemsPerPerson: 100_000,
  /** The schedules, posts, comments and ledger entries that one person has made. */
  storedMegabytes: 100,
  /** A caller may make this many requests at once, and earns them back at `requestsPerSecond`. */
  requestBurst: 15_000,
  requestsPerSecond: 20,
  /** For this long, a write that is sent again is known as a repeat. */
  replayDays: 90,
  /** Before compression: six seconds at 400 kbit/s. */
  syncPageBytes: 300_000,
  requestBytes: 1024 * 1024,
  inviteHours: 72,
  linkCodeHours: 24,
  adultAge: 14,
} as const;
