import { Dimensions, type TextProps } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

// react-native-web renders a `Text` with a `dir` attribute, and a nested one as a `span`.
const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** react-native-web writes `maxFontSizeMultiplier` to no attribute, so only React knows it. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

function scaleTextElements(elements: HTMLElement[], fontScale: number): void {
  // All sizes are read first, because a nested text can inherit its size.
  const sizes = elements.flatMap((element) =>
    SCALED_PROPERTIES.map((property) => ({
      element,
      property,
      sizePx: parseFloat(getComputedStyle(element).getPropertyValue(property)),
    })),
  );
  for (const { element, property, sizePx } of sizes) {
    if (!Number.isNaN(sizePx)) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty(property, `${sizePx * scale}px`);
    }
  }
}

/** Makes `useWindowDimensions` report `fontScale`, which is always 1 in react-native-web. */
function reportFontScale(fontScale: number): void {
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Does what a phone does at a larger system text size. Call it at most once per page load. */
export function simulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();
  function scaleNewText(): void {
    const elements = [...document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    elements.forEach((element) => scaledElements.add(element));
    scaleTextElements(elements, fontScale);
  }
  new MutationObserver(scaleNewText).observe(document.body, { subtree: true, childList: true });
  scaleNewText();
  reportFontScale(fontScale);
}
