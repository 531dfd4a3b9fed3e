const ROLE_SELECTOR = '[role], a, button, input, textarea';

/** axe-core takes a `Pressable` without a role for a plain container, and so does not report it. */
export function findControlsWithoutRole(): string[] {
  return [...document.body.querySelectorAll('[tabindex="0"]')]
    .filter((element) => !element.matches(ROLE_SELECTOR))
    .filter((element) => getComputedStyle(element).overflowY !== 'auto')
    .map((element) => `The control "${element.ariaLabel ?? element.textContent}" has no role`);
}
