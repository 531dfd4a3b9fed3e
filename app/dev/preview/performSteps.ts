import {
  configure,
  isInaccessible,
  queryAllByLabelText,
  queryAllByRole,
  queryAllByText,
  waitFor,
} from '@testing-library/dom';
import { userEvent } from '@testing-library/user-event';

import type { ScenarioApp } from '../scenarios/scenario';
import type { Step, TextMatcher } from '../scenarios/steps';
import type { ScenarioRun } from './createScenarioRun';

const STEP_TIMEOUT_MS = 45_000;
const PRESSABLE_ROLES = ['button', 'radio', 'switch', 'checkbox', 'tab', 'link', 'menuitem'];
const SWIPE_DISTANCE_PX = 140;
const SWIPE_MOVE_COUNT = 10;
const TITLE_BAR_MARGIN_PX = 56;
const IDLE_DURATION_MS = 500;
const MAX_IDLE_WAIT_MS = 3000;

// By default the query runs again on every animation frame's style change, which slows the app.
const POLLING_OPTIONS = { interval: 150, mutationObserverOptions: { childList: true } };

// The default error holds a dump of the whole DOM.
configure({
  asyncUtilTimeout: STEP_TIMEOUT_MS,
  getElementError: (message) => new Error(message ?? undefined),
});

/** Waits for an accessible element, and searches only the topmost dialog while one is open. */
function findElement(query: (root: HTMLElement) => HTMLElement[]): Promise<HTMLElement> {
  return waitFor(() => {
    const dialog = [...document.querySelectorAll<HTMLElement>('[aria-modal="true"]')].at(-1);
    const element = query(dialog ?? document.body).find((match) => !isInaccessible(match));
    if (element === undefined) {
      throw new Error(`no matching element appeared within ${STEP_TIMEOUT_MS} ms`);
    }
    return element;
  }, POLLING_OPTIONS);
}

function findByTextOrLabel(text: TextMatcher): Promise<HTMLElement> {
  return findElement((root) => [...queryAllByText(root, text), ...queryAllByLabelText(root, text)]);
}

async function pressControl(name: TextMatcher, roles: string[]): Promise<void> {
  const control = await findElement((root) =>
    roles
      .flatMap((role) => queryAllByRole(root, role, { name }))
      .filter((element) => !element.matches(':disabled, [aria-disabled="true"]')),
  );
  control.scrollIntoView({ block: 'nearest' });
  await userEvent.setup({ pointerEventsCheck: 0 }).click(control);
}

async function replaceText(label: TextMatcher, text: string): Promise<void> {
  const field = await findElement((root) =>
    queryAllByLabelText(root, label, { selector: 'input, textarea' }),
  );
  const user = userEvent.setup();
  await user.clear(field);
  if (text !== '') {
    await user.paste(text);
  }
}

async function swipeElementLeft(element: HTMLElement): Promise<void> {
  element.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  async function dispatchPointerEvent(type: string, offsetPx: number): Promise<void> {
    element.dispatchEvent(
      new PointerEvent(type, {
        bubbles: true,
        // Pointer capture accepts only the id of an existing pointer, and 1 is the mouse.
        pointerId: 1,
        pointerType: 'mouse',
        isPrimary: true,
        buttons: type === 'pointerup' ? 0 : 1,
        clientX: x + width - 1 - offsetPx,
        clientY: y + height / 2,
      }),
    );
    await new Promise(requestAnimationFrame);
  }
  await dispatchPointerEvent('pointerdown', 0);
  for (let index = 1; index <= SWIPE_MOVE_COUNT; index += 1) {
    await dispatchPointerEvent('pointermove', (SWIPE_DISTANCE_PX * index) / SWIPE_MOVE_COUNT);
  }
  await dispatchPointerEvent('pointerup', SWIPE_DISTANCE_PX);
}

/** `scrollIntoView` would also scroll the page, which moves the whole app. */
function scrollElementToTop(element: HTMLElement): void {
  let list = element.parentElement;
  while (list !== null && getComputedStyle(list).overflowY !== 'auto') {
    list = list.parentElement;
  }
  const { top } = element.getBoundingClientRect();
  list?.scrollBy(0, top - list.getBoundingClientRect().top - TITLE_BAR_MARGIN_PX);
}

/** Resolves once no element or text has changed for `IDLE_DURATION_MS`. */
async function waitForIdleDom(): Promise<void> {
  const startMs = performance.now();
  let lastChangeMs = startMs;
  const observer = new MutationObserver(() => (lastChangeMs = performance.now()));
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  while (
    performance.now() < Math.min(lastChangeMs + IDLE_DURATION_MS, startMs + MAX_IDLE_WAIT_MS)
  ) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** The browser takes a scripted click for keyboard use, and draws a ring that no tap would. */
function hideFocusRingUntilKeyPress(): void {
  const style = document.createElement('style');
  style.textContent = ':focus-visible { outline: none !important; }';
  document.head.append(style);
  window.addEventListener('keydown', (event) => event.isTrusted && style.remove());
}

async function performStep(step: Step, loadApp: () => Promise<ScenarioApp>): Promise<unknown> {
  switch (step.kind) {
    case 'press':
      return pressControl(step.name, step.role ? [step.role] : PRESSABLE_ROLES);
    case 'type':
      return replaceText(step.label, step.text);
    case 'swipe':
      await waitForIdleDom();
      return swipeElementLeft(await findByTextOrLabel(step.text));
    case 'scroll':
      await waitForIdleDom();
      return scrollElementToTop(await findByTextOrLabel(step.text));
    case 'wait':
      return findByTextOrLabel(step.text);
    case 'run':
      return step.action(await loadApp());
  }
}

/** Resolves when the screen shows the result of the last step. */
export async function performSteps({ scenario, device, loadApp }: ScenarioRun): Promise<void> {
  const { steps = [], staysOnSplashScreen = false } = scenario;
  await waitFor(() => {
    if (device.ui.isSplashScreenVisible && !staysOnSplashScreen) {
      throw new Error(`The app still shows the splash screen after ${STEP_TIMEOUT_MS} ms`);
    }
  });
  hideFocusRingUntilKeyPress();
  for (const [index, step] of steps.entries()) {
    await performStep(step, loadApp).catch((error: unknown) => {
      const description = Object.values(step).filter(Boolean).map(String).join(' ');
      throw new Error(`Step ${index + 1} (${description}) failed: ${String(error)}`);
    });
  }
  await waitForIdleDom();
  await document.fonts.ready;
}
