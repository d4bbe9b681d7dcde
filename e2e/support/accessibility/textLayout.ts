/** Runs in the page. */
function findViolations() {
  const TOLERANCE_PX = 2;
  /** A glyph box is taller than its ink by about this fraction at the top and at the bottom. */
  const LEADING_RATIO = 0.2;
  const isVisible = (element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const root = [...document.querySelectorAll('[role$="dialog"]')].findLast(isVisible) ?? document.body;
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function listLineBoxes(element) {
    const range = new Range();
    range.selectNodeContents(element);
    const bounds = element.getBoundingClientRect();
    // numberOfLines ends text in an ellipsis, which is not clipping.
    const isTruncatable = getComputedStyle(element).overflowX !== 'visible';
    return [...range.getClientRects()]
      .filter(({ top, height, width }) => width > 0 && (!isTruncatable || top + height / 2 < bounds.bottom))
      .map(({ left, right, top, bottom, height }) => ({
        left: Math.max(left, bounds.left),
        right: Math.min(right, bounds.right),
        top: top + height * LEADING_RATIO,
        bottom: bottom - height * LEADING_RATIO,
      }));
  }

  /** True if a line leaves an ancestor that clips or has a fill, on an axis along which it cannot scroll. */
  function isOverflowing(element, lineBoxes) {
    return [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ].some(([property, start, end]) => {
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (isScrollable(style[property])) return false;
        if (style[property] === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
        const bounds = ancestor.getBoundingClientRect();
        const isOutside = (box) => box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX;
        if (lineBoxes.some(isOutside)) return true;
      }
      return false;
    });
  }

  /** Longer words, such as email addresses, fit no phone. */
  function hasSplitWord({ firstChild }) {
    if (!(firstChild instanceof Text)) return false;
    return [...firstChild.data.matchAll(/(?<!\S)[\p{L}\d.:]{2,12}(?!\S)/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  function findScrollParent({ parentElement }) {
    if (!parentElement) return null;
    const { overflowX, overflowY } = getComputedStyle(parentElement);
    return isScrollable(overflowX) || isScrollable(overflowY) ? parentElement : findScrollParent(parentElement);
  }

  const areIntersecting = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;

  const texts = [...root.querySelectorAll('[dir="auto"]')]
    .filter((element) => /[\p{L}\d]/u.test(element.textContent) && isVisible(element))
    .map((element) => ({
      element,
      label: `"${element.textContent.slice(0, 40)}"`,
      lineBoxes: listLineBoxes(element),
      // Watermarks and covered screens are aria-hidden, and lie behind other text by design.
      layer: element.closest('[aria-hidden="true"]') ? element : findScrollParent(element),
    }));

  return texts.flatMap(({ element, label, lineBoxes, layer }, index) => {
    if (isOverflowing(element, lineBoxes)) return `overflow: ${label}`;
    if (hasSplitWord(element)) return `split word: ${label}`;
    const { clientWidth, scrollWidth } = element;
    const minWidth = Math.min(scrollWidth - TOLERANCE_PX, parseFloat(getComputedStyle(element).fontSize));
    if (clientWidth < minWidth) return `collapsed: ${label}`;
    const overlappingText = texts
      .slice(index + 1)
      .filter((other) => other.layer === layer)
      .find((other) => other.lineBoxes.some((otherBox) => lineBoxes.some((box) => areIntersecting(box, otherBox))));
    return overlappingText ? `overlap: ${label} and ${overlappingText.label}` : [];
  });
}

/** Lists the app's text that overflows its container, overlaps other text, splits a word or has no width left. */
export function findTextLayoutViolations(page) {
  return page.evaluate(findViolations);
}
