import type {
  FullConfig,
  FullResult,
  Reporter,
  Suite,
  TestCase,
} from '@playwright/test/reporter';

/** Marks an attempt whose page hung while no script was running. */
export const browserHangAnnotation = 'browser-hang';

function isUnexplainedFlake(test: TestCase): boolean {
  return (
    test.outcome() === 'flaky' &&
    !test.results[0]!.annotations.some(
      ({type}) => type === browserHangAnnotation,
    )
  );
}

/** Fails the run for a test that passed only on retry, unless the browser had hung. */
export default class FlakyTestReporter implements Reporter {
  private suite?: Suite;

  onBegin(_config: FullConfig, suite: Suite): void {
    this.suite = suite;
  }

  async onEnd({status}: FullResult): Promise<Pick<FullResult, 'status'>> {
    const flakyTests = this.suite?.allTests().filter(isUnexplainedFlake) ?? [];
    for (const {title} of flakyTests) {
      console.error(`"${title}" passed only on retry, which fails the run.`);
    }
    return {status: flakyTests.length > 0 ? 'failed' : status};
  }
}
