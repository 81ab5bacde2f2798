import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
/** react-native-web gives every Pressable a tabindex, also one that has no role. */
const CONTROL_SELECTOR =
  ':is(button, input, textarea, a, [tabindex]):visible:not([aria-hidden="true"], [aria-hidden="true"] *)';

/** Describes each element in which axe finds a serious or critical violation. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in `page` itself instead of opening a second page, which only iframes need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Describes each control that lacks a role, a name or a target of MIN_TARGET_SIZE. */
export function listControlViolations(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls.flatMap((control) => {
        const hasRole = control.matches('[role], button, input, textarea, a');
        const name = control.ariaLabel ?? control.innerText;
        const hasName = /[\p{L}\p{N}]/u.test(name);
        const { offsetWidth: width, offsetHeight: height } = control;
        const isValid = hasRole && hasName && Math.min(width, height) >= minSize;
        return isValid ? [] : JSON.stringify({ name, hasRole, width, height });
      }),
    MIN_TARGET_SIZE,
  );
}
