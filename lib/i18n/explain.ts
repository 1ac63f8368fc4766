// Turns a failure into words that say what happened and what to do, in the app's language.
import { ZodError } from 'zod';
import { isApiError, isKnownCode } from '@core/api-error';
import { LIMITS } from '@core/limits';
import { problemOf, type FieldProblem } from '@core/problems';
import { NetworkError } from '../api/client';
import { ProviderError } from '../device/provider-error';
import { groupedDigits } from './format';
import { i18n } from './instance';

export function explainProblem({ field, problem, limit = 0 }: FieldProblem): string {
  const shown = field.endsWith('Year') ? String(limit) : groupedDigits(limit);
  return i18n.t([`errors.problem.${problem}`, 'errors.problem.invalid'], { limit: shown });
}

/** The message for each refused field, from a failed parse in the form or from the server's refusal. */
export function explainFields(error: unknown): Record<string, string> {
  if (error instanceof ZodError) {
    const problems = error.issues.map(problemOf).reverse();
    return Object.fromEntries(problems.map((problem) => [problem.field, explainProblem(problem)]));
  }
  if (!isApiError(error)) return {};
  const { field, problem, limit } = error.body;
  return field && problem ? { [field]: explainProblem({ field, problem, limit }) } : {};
}

export function explainError(error: unknown): string {
  if (error instanceof ProviderError) {
    return i18n.t('errors.provider', { provider: i18n.t(`auth.provider.${error.provider}`), code: error.code });
  }
  if (error instanceof NetworkError) return i18n.t('errors.unreachable');
  if (!isApiError(error)) return i18n.t('errors.unknown');
  if (!isKnownCode(error.code)) return error.message;
  const limits = Object.entries(LIMITS).map(([name, limit]) => [name, groupedDigits(limit)]);
  return i18n.t(`errors.api.${error.code}`, { replace: Object.fromEntries(limits) });
}

/** The server's answer about what was sent, to show beside it. A failure that was no such answer is thrown on, for Retry. */
export function explainRejection(error: unknown): string {
  if (!isApiError(error) || error.status >= 500) throw error;
  return Object.values(explainFields(error))[0] ?? explainError(error);
}
