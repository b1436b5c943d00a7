import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const minTargetSize = 48;

const controlSelector = [
  'button',
  'input',
  'textarea',
  ...['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem'].map(
    role => `[role=${role}]`,
  ),
].join(',');

// These rules concern a browser's keyboard focus, which phones do not have.
const keyboardRules = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Lists axe's serious and critical findings, for all rules or only `ruleIds`. */
export async function findViolations(
  page: Page,
  ruleIds?: string[],
): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to scan frames.
  const builder = new AxeBuilder({page}).setLegacyMode().exclude('#system');
  const {violations} = await (
    ruleIds ? builder.withRules(ruleIds) : builder.disableRules(keyboardRules)
  ).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Lists visible controls that are narrower or lower than `minTargetSize`. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('body > :not(#system)')
    .locator(controlSelector)
    .filter({visible: true})
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true]'))
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      minTargetSize,
    );
}
