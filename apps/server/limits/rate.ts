// A token bucket for each caller: a large burst is served, and a flood is refused.
import { ApiError } from '@core/api-error';
import { LIMITS } from '@core/limits';

export interface Rate {
  burst: number;
  perSecond: number;
}

export const DEFAULT_RATE: Rate = { burst: LIMITS.requestBurst, perSecond: LIMITS.requestsPerSecond };

const SWEEP_MS = 60_000;

export class RateLimited extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited');
  }
}

export class RateLimiter {
  /** When each caller's bucket is full again. A full bucket needs no entry. */
  private readonly fullAt = new Map<string, number>();
  private sweptAt = 0;

  constructor(
    private readonly now: () => number,
    private readonly rate = DEFAULT_RATE,
  ) {}

  /** How long until the bucket holds that many tokens. */
  msUntil(caller: string, tokens: number): number {
    this.sweep();
    return Math.max(0, this.msToFill(caller, tokens - this.rate.burst));
  }

  /** Takes the tokens, or throws and takes none. */
  take(caller: string, tokens = 1): void {
    const waitMs = this.msUntil(caller, tokens);
    if (waitMs > 0) throw new RateLimited(Math.ceil(waitMs / 1000));
    this.charge(caller, tokens);
  }

  /** For work that is already done, so the bucket may go into debt. */
  charge(caller: string, tokens: number): void {
    this.fullAt.set(caller, this.now() + this.msToFill(caller, tokens));
  }

  private msToFill(caller: string, tokensTaken: number): number {
    return Math.max(0, (this.fullAt.get(caller) ?? 0) - this.now()) + (tokensTaken * 1000) / this.rate.perSecond;
  }

  private sweep(): void {
    const now = this.now();
    if (Math.abs(now - this.sweptAt) < SWEEP_MS) return;
    // A clock that was set back must not lock anyone out.
    for (const [caller, at] of this.fullAt) if (at <= now || now < this.sweptAt) this.fullAt.delete(caller);
    this.sweptAt = now;
  }
}
