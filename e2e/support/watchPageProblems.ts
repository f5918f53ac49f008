import type {Page} from '@playwright/test';

// Reports about the browser itself: an HTTP error status, software WebGL, and no native animation module.
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|GL Driver Message|software WebGL|`useNativeDriver` is not supported/;

/** Returns a list that collects page errors, console warnings and requests that leave loopback. */
export function watchPageProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
      problems.push(`console ${message.type()}: ${message.text()}`);
    }
  });
  page.on('request', request => {
    const {protocol, hostname} = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      problems.push(`request outside loopback: ${request.url()}`);
    }
  });
  return problems;
}
