import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab]';

/** These rules concern a browser's Tab key, which has no equivalent in the phone app. */
const KEYBOARD_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(KEYBOARD_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

export function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => !control.closest('[aria-hidden="true"]'))
        .map((control) => ({
          name: control.ariaLabel ?? control.textContent,
          box: control.getBoundingClientRect(),
        }))
        .filter(({ box }) => box.width > 0 && Math.round(Math.min(box.width, box.height)) < minSize)
        .map(({ name, box }) => `${name}: ${Math.round(box.width)}x${Math.round(box.height)}`),
    MIN_TARGET_SIZE,
  );
}
