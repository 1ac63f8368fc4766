// Turns a failure into words that say what happened and what to do, in the app's language.
import { ZodError } from 'zod';
import { LIMITS } from '@core/limits';
import { problemOf, type FieldProblem } from '@core/problems';
import { isRefusal } from '@core/refusal';
import { Unreachable } from './api/client';
import { groupedDigits } from './format';
import { words } from './words';

export function explainProblem({ field, problem, limit = 0 }: FieldProblem): string {
  const shown = field.endsWith('Year') ? String(limit) : groupedDigits(limit);
  return words.t(`errors.problem.${problem}`, { limit: shown });
}

/** The message for each refused field, from a failed parse in the form or from the server's refusal. */
export function explainFields(error: unknown): Record<string, string> {
  if (error instanceof ZodError) {
    const problems = error.issues.map(problemOf).reverse();
    return Object.fromEntries(problems.map((problem) => [problem.field, explainProblem(problem)]));
  }
  if (!isRefusal(error)) return {};
  const { field, problem, limit } = error.body;
  return field && problem ? { [field]: explainProblem({ field, problem, limit }) } : {};
}

export function explainError(error: unknown): string {
  if (error instanceof Unreachable) return words.t('errors.unreachable');
  if (!isRefusal(error)) return words.t('errors.unknown');
  return words.t(`errors.refusal.${error.code}`, { members: LIMITS.membersPerSpace, spaces: LIMITS.spacesPerPerson });
}

/** The server's answer about what was sent, to show beside it. A failure that was no such answer is thrown on, for Retry. */
export function explainVerdict(error: unknown): string {
  if (!isRefusal(error) || error.status >= 500) throw error;
  return Object.values(explainFields(error))[0] ?? explainError(error);
}
