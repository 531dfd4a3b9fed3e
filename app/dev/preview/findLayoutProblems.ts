const TOLERANCE_PX = 1.5;

/** A word or number that a reader expects on one line. A URL or a token may break anywhere. */
const UNBREAKABLE_WORD_PATTERN = /^[\p{L}\d.,:’]{1,14}$/u;

type Bounds = { left: number; right: number; top: number; bottom: number };

function exceedsWidth(inner: Bounds, outer: Bounds): boolean {
  return inner.left < outer.left - TOLERANCE_PX || inner.right > outer.right + TOLERANCE_PX;
}

function exceedsHeight(inner: Bounds, outer: Bounds): boolean {
  return inner.top < outer.top - TOLERANCE_PX || inner.bottom > outer.bottom + TOLERANCE_PX;
}

/** Returns one rectangle for each line that a word occupies. */
function measureWords(node: Text): { word: string; rectangles: DOMRect[] }[] {
  return [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return { word, rectangles: [...range.getClientRects()] };
  });
}

function findContainerProblem(element: HTMLElement): string | null {
  let bounds: Bounds = element.getBoundingClientRect();
  let isOutOfFlow = false;
  for (let child = element; child.parentElement !== null; child = child.parentElement) {
    const { position, transform } = getComputedStyle(child);
    // A swiped row and a hidden toast are moved out of their containers on purpose.
    if (!new DOMMatrix(transform).isIdentity && child.closest('[aria-modal]') === null) {
      return null;
    }
    isOutOfFlow ||= position === 'absolute';
    const { overflowY, display } = getComputedStyle(child.parentElement);
    const parentBounds = child.parentElement.getBoundingClientRect();
    const isScrollable = overflowY === 'auto' || overflowY === 'scroll';
    if (display === 'contents' || parentBounds.height === 0) {
      continue;
    }
    if (
      (overflowY !== 'visible' || !isOutOfFlow) &&
      (exceedsWidth(bounds, parentBounds) || (!isScrollable && exceedsHeight(bounds, parentBounds)))
    ) {
      return 'overflows its container';
    }
    if (isScrollable) {
      // Scrolling reaches the text as long as the scroll view itself fits.
      bounds = parentBounds;
    }
  }
  const screen = { left: 0, top: 0, right: window.innerWidth, bottom: window.innerHeight };
  return exceedsWidth(bounds, screen) || exceedsHeight(bounds, screen)
    ? 'overflows the screen'
    : null;
}

function findTextProblem(node: Text, element: HTMLElement): string | null {
  const bounds = element.getBoundingClientRect();
  const halfLinePx = parseFloat(getComputedStyle(element).fontSize) / 2;
  const words = measureWords(node);
  // Glyphs may exceed a tight line height, so only half a line or more counts as clipped.
  const isClipped =
    element.scrollHeight > element.clientHeight + halfLinePx ||
    words.some(({ rectangles }) => rectangles.some((rectangle) => exceedsWidth(rectangle, bounds)));
  if (isClipped) {
    return 'is clipped';
  }
  const brokenWord = words.find(
    ({ word, rectangles }) => rectangles.length > 1 && UNBREAKABLE_WORD_PATTERN.test(word),
  );
  return brokenWord ? `breaks inside "${brokenWord.word}"` : findContainerProblem(element);
}

/** A long URL or token scrolls inside its field, but a number must be visible as a whole. */
function findFieldProblem(field: HTMLInputElement): string | null {
  const isClipped =
    field.clientHeight < parseFloat(getComputedStyle(field).fontSize) ||
    (field.inputMode === 'numeric' && field.scrollWidth > field.clientWidth + TOLERANCE_PX);
  return isClipped ? 'is clipped' : findContainerProblem(field);
}

function findElementProblem(element: HTMLElement): string | null {
  if (element instanceof HTMLInputElement) {
    return element.type === 'checkbox' ? null : findFieldProblem(element);
  }
  const problems = [...element.childNodes].map(
    (node) => node instanceof Text && node.data.trim() !== '' && findTextProblem(node, element),
  );
  return problems.find(Boolean) || null;
}

/** Describes each text that is clipped, overflows or breaks inside a word. Ignores SVG labels. */
export function findLayoutProblems(): string[] {
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element instanceof HTMLElement)
    .filter((element) => element.checkVisibility())
    .flatMap((element) => {
      const problem = findElementProblem(element);
      return problem === null ? [] : [`"${element.textContent || element.ariaLabel}" ${problem}`];
    });
}
