import { contract } from '@clubmatch/contract';
import type { BrowserContext } from '@playwright/test';

/** Leaves the context with the cookie that the sign-in screen would have got. */
export async function signIn(
  context: BrowserContext,
  credentials: { email: string; password: string },
): Promise<void> {
  await context.request.post(`/api${contract.accounts.signIn['~orpc'].route.path}`, {
    data: { ...credentials, device: 'browser' },
    failOnStatusCode: true,
  });
}
