// The one path of every write that a person asks for. A double tap shares the first tap's request, a retry after a lost
// answer is the same write to the server, and a correction knows what may already have arrived.
import { isUnconfirmed } from './client';

export interface Write<Input, Answer> {
  /** Names what is done to what. Writes with one key are tries at the same thing. */
  key: string;
  input: Input;
  /** A new id or time by which the server can know this write again. A retry is given the first try's. */
  token?: string;
  /** `unconfirmed` holds the input of each earlier try that may have been carried out. */
  send(token: string, unconfirmed: Input[]): Promise<Answer>;
}

export type Writer = <Input, Answer>(write: Write<Input, Answer>) => Promise<Answer>;

export function createWriter(): Writer {
  const underWay = new Map<string, { json: string; answer: Promise<unknown> }>();
  const unconfirmed = new Map<string, Map<string, { input: unknown; token: string }>>();

  return async <Input, Answer>({ key, input, token = '', send }: Write<Input, Answer>): Promise<Answer> => {
    const json = JSON.stringify(input ?? null);
    const twin = underWay.get(key);
    if (twin?.json === json) return twin.answer as Promise<Answer>;

    const tries = unconfirmed.get(key) ?? new Map<string, { input: unknown; token: string }>();
    const attempt = tries.get(json) ?? { input, token };
    const answer = send(
      attempt.token,
      [...tries.values()].map((earlier) => earlier.input as Input),
    );
    underWay.set(key, { json, answer });
    try {
      const confirmed = await answer;
      unconfirmed.delete(key);
      return confirmed;
    } catch (error) {
      if (isUnconfirmed(error)) unconfirmed.set(key, tries.set(json, attempt));
      throw error;
    } finally {
      if (underWay.get(key)?.answer === answer) underWay.delete(key);
    }
  };
}
