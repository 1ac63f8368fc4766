// Every way the server says no: its code, status and English message.
import type { FieldProblem } from './problems';

export const API_ERRORS = {
  invalid_input: [400, 'The request is not valid'],
  bad_provider_token: [400, 'The provider did not confirm this sign-in'],
  provider_not_configured: [400, 'This server does not accept that provider'],
  signed_out: [401, 'Sign in to continue'],
  not_allowed: [403, 'Your role does not allow this'],
  link_code_required: [403, 'Ask a guardian for a link code'],
  guardian_unknown: [403, 'That code is not from an adult in one of your spaces'],
  confirmation_required: [403, 'Sign in again with a linked account first'],
  not_found: [404, 'Not found'],
  profile_required: [409, 'A new account needs a display name and birth year'],
  couple_full: [409, 'A couple space already has two members'],
  space_full: [409, 'This space has reached its member limit'],
  too_many_spaces: [409, 'This account has reached its limit of spaces'],
  already_member: [409, 'You are already a member of this space'],
  invite_used: [409, 'Someone has already joined with this invite'],
  transfer_first: [409, 'Transfer ownership or delete the space first'],
  unlink_children_first: [409, 'Unlink your children first'],
  adult_account: [409, 'An adult account cannot use a link code'],
  identity_taken: [409, 'That social account belongs to someone else'],
  provider_linked: [409, 'Another account of that provider is already linked'],
  last_identity: [409, 'At least one social account must stay linked'],
  name_taken: [409, 'That name is already in use'],
  too_many_invites: [409, 'This space has reached its limit of open codes'],
  too_many_categories: [409, 'This ledger has reached its limit of categories'],
  too_many_recurring: [409, 'This ledger has reached its limit of recurring items'],
  too_many_entries: [409, 'This month has reached its limit of entries'],
  storage_full: [409, 'This account has reached its limit of stored data'],
  too_many_comments: [409, 'This post has reached its limit of comments'],
  invite_invalid: [410, 'Invite no longer valid'],
  link_code_invalid: [410, 'Link code no longer valid'],
  too_large: [413, 'The request is larger than 1 MB'],
  upgrade_required: [426, 'This app is too old for the server; update it'],
  too_many_tries: [429, 'Too many tries; wait a few minutes'],
  rate_limited: [429, 'Too many requests; wait a moment'],
  server_error: [500, 'The server failed'],
  unavailable: [503, 'The service is unavailable; try again'],
} as const satisfies Record<string, readonly [number, string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export interface ApiErrorBody extends Partial<FieldProblem> {
  /** One of the codes above, or one that only a newer server knows. */
  code: string;
  message: string;
  /** On a 401: which database does not know the session. */
  databaseId?: string;
  /** On a 401: the session ended because its account was deleted. */
  reason?: 'account_deleted';
}

type Detail = Partial<Omit<ApiErrorBody, 'code'>>;

export function isKnownCode(code: string): code is ApiErrorCode {
  return Object.hasOwn(API_ERRORS, code);
}

/** Thrown by the server to refuse a request, and by the app's client on receiving that answer. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, detail?: Detail);
  /** An error as it was received. Without a `status`, an unknown code counts as bad input. */
  constructor(received: ApiErrorBody, status?: number);
  constructor(source: ApiErrorCode | ApiErrorBody, more?: Detail | number) {
    const detail = typeof more === 'object' ? more : {};
    const body =
      typeof source === 'string'
        ? { ...detail, code: source, message: detail.message ?? API_ERRORS[source][1] }
        : source;
    super(body.message);
    this.code = body.code;
    this.status = typeof more === 'number' ? more : isKnownCode(body.code) ? API_ERRORS[body.code][0] : 400;
    this.body = body;
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.some((code) => code === error.code));
}
