import type {BrowserContext} from '@playwright/test';

const browserMessages = [
  // Chromium logs every refusal of the API, which the app handles.
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  // The emulated GPU comments on its own speed.
  /GL Driver Message \(OpenGL, Performance/,
  // Closing a socket that is still connecting is allowed.
  /WebSocket is closed before the connection is established/,
  // The bottom sheet's browser-only code looks up its scroll view after unmounting.
  /^could not find scrollable ref!/,
  // Reanimated reports that the tests request reduced motion.
  /Reduced motion setting is enabled/,
];

/** Collects console errors, console warnings and uncaught exceptions. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...browserMessages];

  watch(context: BrowserContext): void {
    context.on('weberror', webError =>
      this.messages.push(webError.error().stack ?? webError.error().message),
    );
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  /** For a test that causes a failure on purpose. */
  allow(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages(): string[] {
    return [...new Set(this.messages)].filter(
      message => !this.allowedPatterns.some(pattern => pattern.test(message)),
    );
  }
}
