import { MINUTE, SECOND, type Clock } from '../clock';
import { ApiError } from './api-error';
import type { AppContext } from './context';

export type RateGroup = 'signIn' | 'otp' | 'public';

/**
 * What one address may spend on each group in a minute. A refused request costs tenfold, so an
 * office has room for 3,000 good ones and someone guessing for 300.
 */
export const ALLOWANCE = 3000;
export const REFUSAL_COST = 10;

export function createRateLimiter(clock: Clock) {
  let spent = new Map<string, number>();
  let windowEnds = 0;
  const spend = (key: string, cost: number) => spent.set(key, (spent.get(key) ?? 0) + cost);

  return async (c: AppContext, group: RateGroup, serve: () => Promise<Response>) => {
    const now = clock.now().getTime();
    if (now >= windowEnds) [spent, windowEnds] = [new Map(), now + MINUTE];

    const key = `${group} ${c.var.clientAddress}`;
    if ((spent.get(key) ?? 0) >= ALLOWANCE) {
      c.header('Retry-After', String(Math.ceil((windowEnds - now) / SECOND)));
      throw new ApiError('rate_limited', { resendAt: new Date(windowEnds).toISOString() });
    }
    spend(key, 1);
    const response = await serve();
    if (response.status >= 400 && response.status < 500) spend(key, REFUSAL_COST - 1);
    return response;
  };
}
