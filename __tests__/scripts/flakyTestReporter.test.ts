import type {FullConfig, FullResult, Suite} from '@playwright/test/reporter';

import FlakyTestReporter, {
  browserHangAnnotation,
} from '../../e2e/support/flakyTestReporter';

async function getRunStatus(firstAttemptAnnotations: {type: string}[]) {
  const flakyTest = {
    title: 'opens an address',
    outcome: () => 'flaky',
    results: [{annotations: firstAttemptAnnotations}, {annotations: []}],
  };
  const suite = {allTests: () => [flakyTest]} as unknown as Suite;
  const reporter = new FlakyTestReporter();
  reporter.onBegin({} as FullConfig, suite);
  return (await reporter.onEnd({status: 'passed'} as FullResult)).status;
}

test('a retry after a hang of the browser passes the run', async () => {
  expect(await getRunStatus([{type: browserHangAnnotation}])).toBe('passed');
});

test('a retry after any other failure fails the run', async () => {
  jest.mocked(console.error).mockImplementation(() => {});

  expect(await getRunStatus([])).toBe('failed');
});
