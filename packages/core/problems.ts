// Why a field was refused, in a form that the server can send and the app can translate.
import type { z } from 'zod';
import { ApiError } from './api-error';

const WORDING = {
  required: 'is required',
  too_long: 'is longer than {limit} characters',
  too_small: 'is less than {limit}',
  too_large: 'is more than {limit}',
  not_whole: 'is not a whole number',
  bad_characters: 'holds characters that cannot be stored',
  bad_date: 'is not a date from 1900 to 2200',
  before_start: 'is before the start',
  bad_rule: 'is not a supported repeat rule',
  interval_too_large: 'has an interval of more than {limit}',
  too_many_times: 'repeats more than {limit} times',
  no_dates: 'yields no date',
  too_many_series: 'would make more than {limit} running series',
  bad_zone: 'is not an IANA time zone',
  no_occurrence: 'is not a date of this series',
  not_member: 'names someone who is not in the space',
  window_too_long: 'is more than {limit} years after the start',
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

/** The refusal of a field for a reason that no schema can see. */
export function invalidField(field: string, problem: Problem, limit?: number): ApiError {
  return new ApiError('invalid_input', {
    field,
    problem,
    limit,
    message: `${field} ${failing(problem, limit).message}`,
  });
}
