// Why a field was refused, in a form that the server can send and the app can translate.
import type { z } from 'zod';

const WORDING = {
  required: 'is required',
  too_long: 'is longer than {limit} characters',
  too_small: 'is less than {limit}',
  too_large: 'is more than {limit}',
  not_whole: 'is not a whole number',
  bad_characters: 'holds characters that cannot be stored',
  bad_date: 'is not a date from 1900 to 2200',
  before_start: 'is before the start',
  invalid: 'is not valid',
} as const;

export type Problem = keyof typeof WORDING;

export interface FieldProblem {
  field: string;
  problem: Problem;
  limit?: number;
}

/** Options for a zod refinement that fails with this problem. */
export function failing(problem: Problem, limit?: number): { message: string; params: object; abort: true } {
  return { message: WORDING[problem].replace('{limit}', String(limit)), params: { problem, limit }, abort: true };
}

export function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  const own = issue.code === 'custom' ? (issue.params as Omit<FieldProblem, 'field'> | undefined) : undefined;
  // An issue holds its input only when parsed with `reportInput`.
  const missing = issue.code === 'invalid_type' && 'input' in issue && issue.input === undefined;
  return { field: issue.path.join('.'), problem: missing ? 'required' : 'invalid', ...own };
}
