import { format } from 'node:util';

import { runCleanups } from './cleanup';

// ReanimatedSwipeable logs this under Jest only, where worklets are not compiled.
const IGNORED_MESSAGE = 'Some of the callbacks in the gesture are worklets';

const consoleErrors: string[] = [];

// A test that expects an error replaces this with `jest.spyOn(console, 'error')`.
console.error = (...parameters) => {
  const message = format(...parameters);
  if (!message.includes(IGNORED_MESSAGE)) {
    consoleErrors.push(message);
  }
};

afterEach(runCleanups);

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
  }
});
