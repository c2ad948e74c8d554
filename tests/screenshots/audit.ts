import type { Page } from '@playwright/test';

// Each `find` function runs in the page, so it can use nothing from this module's scope.

/** Returns the elements of the frontmost screen or modal that are shown to the user. */
function findPresentedElements() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...root.querySelectorAll<HTMLElement>(':not(svg, svg *)')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true]') &&
      // A marker at the edge of the map is cut off by design. The stand-in map is a canvas.
      !element.closest(':has(> canvas)'),
  );
}

function findClippedElements(elements: HTMLElement[]) {
  const TOLERANCE = 1.5;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function isClipped(element: Element, { overflow, start, end }: (typeof AXES)[number]) {
    const box = element.getBoundingClientRect();
    let isInFlow = true;
    for (let child = element; child.parentElement; child = child.parentElement) {
      isInFlow &&= getComputedStyle(child).position !== 'absolute';
      const style = getComputedStyle(child.parentElement);
      if (['auto', 'scroll'].includes(style[overflow])) return false;
      const hasFill = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const isBoundary = style[overflow] === 'hidden' || (isInFlow && hasFill);
      const boundary = child.parentElement.getBoundingClientRect();
      const excess = Math.max(boundary[start] - box[start], box[end] - boundary[end]);
      // The raised button of the tab bar leaves the bar by design.
      const isRaised = start === 'top' && parseFloat(getComputedStyle(element).marginTop) < 0;
      if (isBoundary && excess > TOLERANCE && !isRaised) return true;
    }
    return false;
  }

  return elements
    .filter((element) => element.matches('[dir=auto], [tabindex="0"]'))
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map((element) => `clipped: ${element.ariaLabel ?? element.textContent}`);
}

function findSqueezedTexts(elements: HTMLElement[]) {
  const MIN_WRAPPED_WIDTH_EM = 4;
  // Longer runs, such as an email address, may break anywhere.
  const WORD_PATTERN = /(?<![\w@.])[\w¥][\w,]{1,13}(?![\w@.])/g;

  function hasSplitWord(element: Element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(WORD_PATTERN)].some(({ index, 0: word }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
      }),
    );
  }

  function isNarrowColumn(element: HTMLElement) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const range = new Range();
    range.selectNodeContents(element);
    // The element may be stretched beyond its text, or truncate it.
    const textHeight = Math.min(range.getBoundingClientRect().height, element.offsetHeight);
    const lineCount = Math.round(textHeight / parseFloat(lineHeight));
    return lineCount > 2 && element.offsetWidth < MIN_WRAPPED_WIDTH_EM * parseFloat(fontSize);
  }

  return elements
    .filter((element) => element.matches('[dir=auto]:not(input, textarea)'))
    .filter((element) => hasSplitWord(element) || isNarrowColumn(element))
    .map((element) => `squeezed text: ${element.textContent}`);
}

function findSqueezedScrollAreas(elements: HTMLElement[]) {
  const MIN_VIEWPORT_FRACTION = 0.35;
  return elements
    .filter((element) => element.tagName === 'DIV')
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter(({ scrollHeight, clientHeight }) => scrollHeight > clientHeight + 1)
    .filter(({ clientHeight }) => clientHeight < MIN_VIEWPORT_FRACTION * window.innerHeight)
    .map(({ clientHeight }) => `scroll area is only ${clientHeight} high`);
}

function findInaccessibleControls(elements: HTMLElement[]) {
  const MIN_TARGET_SIZE = 44;
  const INPUT_SELECTOR = 'input, textarea';
  const controls = elements.filter(
    (element) =>
      element.matches(`${INPUT_SELECTOR}, button, [role=button], [role=link], [tabindex="0"]`) &&
      // The modal's focus traps have no size.
      element.offsetWidth * element.offsetHeight > 0,
  );
  return controls.flatMap((control) => {
    const name = control.ariaLabel || control.textContent;
    const description = name || control.outerHTML.slice(0, 120);
    const { offsetWidth: width, offsetHeight: height } = control;
    const isInlineLink = getComputedStyle(control).display === 'inline';
    const defects: string[] = [];
    if (!control.role && !control.matches(INPUT_SELECTOR)) defects.push(`no role: ${description}`);
    if (!name) defects.push(`no accessible name: ${description}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE && !isInlineLink)
      defects.push(`touch target is ${width} x ${height}: ${description}`);
    return defects;
  });
}

/** Returns one line for each layout or accessibility defect of what the page shows. */
export async function auditScreen(page: Page): Promise<string[]> {
  const elements = await page.evaluateHandle(findPresentedElements);
  const defects = await Promise.all(
    [findClippedElements, findSqueezedTexts, findSqueezedScrollAreas, findInaccessibleControls].map(
      (findDefects) => elements.evaluate(findDefects),
    ),
  );
  return defects.flat();
}
