import type { BrowserContext } from '@playwright/test';

// The browser itself logs every refusal and every request made offline, however well the app copes.
const EXPECTED = /status of 4\d\d|ERR_INTERNET_DISCONNECTED|ERR_FAILED|^WebSocket connection to/;

export function watchErrors(context: BrowserContext, report: (error: string) => void): void {
  context.on('weberror', (event) => report(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED.test(message.text())) {
      report(`${message.text()} (${message.location().url})`);
    }
  });
}
