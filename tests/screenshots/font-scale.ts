import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. A browser has no system text size, so each text is scaled as a phone would. */
function applyFontScale(fontScale: number) {
  /** react-native-web drops these props before the DOM; the nearest fiber still has them. */
  function getMaxMultiplier(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'))!;
    let fiber: Fiber | null = Reflect.get(element, fiberKey);
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
  for (const element of elements) element.removeAttribute('data-font-scaled');
  if (fontScale === 1) return;

  const scaledSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
    return { element, fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of scaledSizes) {
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.setAttribute('data-font-scaled', '');
  }
}

const SCALED_TEXT_RULE = `[data-font-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

/** Runs `action` while the text on the page is `fontScale` times its size. */
export async function runWithFontScale(page: Page, fontScale: number, action: () => Promise<void>) {
  const styleTag = await page.addStyleTag({ content: SCALED_TEXT_RULE });
  await page.evaluate(applyFontScale, fontScale);
  await action();
  await page.evaluate(applyFontScale, 1);
  await styleTag.evaluate((element: Element) => element.remove());
}
