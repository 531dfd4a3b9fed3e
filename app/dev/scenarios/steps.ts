import type { ScenarioApp } from './scenario';

/** A string matches a whole text, and a regular expression any part of it. */
export type TextMatcher = string | RegExp;

export type Step =
  | { kind: 'press'; name: TextMatcher; role?: string }
  | { kind: 'type'; label: TextMatcher; text: string }
  | { kind: 'swipe' | 'scroll' | 'wait'; text: TextMatcher }
  | { kind: 'run'; action: (app: ScenarioApp) => unknown };

/** Presses the first control with this accessible name. An open dialog's controls come first. */
export const press = (name: TextMatcher, role?: string): Step => ({ kind: 'press', name, role });

export const openTab = (name: 'Status' | 'Queue' | 'Photos' | 'Setup'): Step =>
  press(new RegExp(`^${name}`), 'tab');

/** Replaces the content of the field with this label. */
export const typeInto = (label: TextMatcher, text: string): Step => ({ kind: 'type', label, text });

/** Swipes left on the first element with this text or label. */
export const swipeLeft = (text: TextMatcher): Step => ({ kind: 'swipe', text });

/** Scrolls the first element with this text or label to the top of its list. */
export const scrollTo = (text: TextMatcher): Step => ({ kind: 'scroll', text });

export const waitForText = (text: TextMatcher): Step => ({ kind: 'wait', text });

/** Changes the fakes or calls a service between two steps. */
export const runAction = (action: (app: ScenarioApp) => unknown): Step => ({ kind: 'run', action });
