import type {ConsoleMessage, Page} from '@playwright/test';

/** Warnings that the browser causes, and that a phone never logs. */
const BROWSER_WARNINGS = [
  // Chromium's report on drawing the map without a GPU.
  'GPU stall due to ReadPixels',
  // Paper's spinner, progress bar and text field always request the native driver, which react-native-web lacks.
  '`useNativeDriver` is not supported',
];

/** Chromium logs each failed request, and tests make the fake server fail on purpose. */
function isFakeServerFailure(
  message: ConsoleMessage,
  serverUrl: string,
): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(`${serverUrl}/`)
  );
}

/** Returns a list that collects page errors, console warnings and requests that leave loopback. */
export function watchPageProblems(page: Page, serverUrl: string): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem =
      ['warning', 'error'].includes(message.type()) &&
      !BROWSER_WARNINGS.some(warning => message.text().includes(warning)) &&
      !isFakeServerFailure(message, serverUrl);
    if (isProblem) {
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
