// The exported functions run in the page, so each is self-contained.

/**
 * An init script. window.findControls returns the enabled controls of the top dialog, or else of the screen, as a Map
 * from key to element. Rows that differ only in dataWords, numbers, initials or trailing details have the same key,
 * and so do the options of a long radio group.
 */
export function defineFindControls(dataWords) {
  const MAX_DISTINCT_OPTION_COUNT = 6;
  const MAX_WORD_COUNT = 3;
  const CONTROL_SELECTOR =
    'button, a, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const dataWordSet = new Set(dataWords);
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [aria-modal=false], [inert]');
  const getLabel = (element) =>
    (element.ariaLabel ?? element.querySelector(':scope > [aria-label]:only-child')?.ariaLabel ?? element.innerText)
      .split(': ')[0]
      .replace(/['’]s\b/g, '')
      .replace(/[\p{L}\d]+/gu, (word) => (dataWordSet.has(word) || /\d|^\p{Lu}{1,2}$/u.test(word) ? '*' : word))
      .replace(/[\s\p{Co}]+/gu, ' ')
      .replace(/\*[^\p{L}]*\*/gu, '*')
      .trim()
      .split(', ')[0]
      .split(' ', MAX_WORD_COUNT)
      .join(' ');

  window.findControls = () => {
    const dialog = [...document.querySelectorAll('[role$=dialog]')].findLast(isShown);
    const controls = new Map();
    let heading = '';
    for (const element of (dialog ?? document).querySelectorAll(`[role=heading], ${CONTROL_SELECTOR}`)) {
      if (!isShown(element)) continue;
      const role = element.role ?? element.localName;
      if (role === 'heading' && !element.closest(CONTROL_SELECTOR)) heading = getLabel(element);
      const isSelected = element.matches('[role=tab][aria-selected=true], [role=radio][aria-checked=true]');
      if (role === 'heading' || isSelected || element.matches(':disabled, [aria-disabled=true]')) continue;
      const group = element.closest('[role=radiogroup], [role=tablist]');
      const isLongGroup = group?.querySelectorAll('[role=radio]').length > MAX_DISTINCT_OPTION_COUNT;
      const scope = dialog
        ? `${dialog.role} ${getLabel(dialog)}`
        : group
          ? `${group.role} ${group.ariaLabel}`
          : heading;
      const key = `${role} "${isLongGroup ? getLabel(group) : getLabel(element)}" in "${scope}"`;
      if (!controls.has(key)) controls.set(key, element);
    }
    return controls;
  };
}

/** Scrolls to `element` and returns a point where a tap reaches it, or null if it stays covered. */
export async function revealControl(element) {
  const MAX_FRAME_COUNT = 120;
  element.scrollIntoView({ block: 'center', inline: 'center' });
  let previousPosition;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const { left, top, width, height } = element.getClientRects()[0] ?? {};
    const position = { x: left + width / 2, y: top + height / 2 };
    const isStable = position.x === previousPosition?.x && position.y === previousPosition.y;
    if (isStable && element.contains(document.elementFromPoint(position.x, position.y))) return position;
    previousPosition = position;
    await new Promise(requestAnimationFrame);
  }
  return null;
}

/** What a user can perceive, without styles, running clocks and toasts, which change without a press. */
export function getPageState() {
  const parts = [location.href, window.effectCount];
  const headings = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_ELEMENT, (element) =>
    element.matches('[role=timer], [role=status], [aria-hidden=true]') || getComputedStyle(element).display === 'none'
      ? NodeFilter.FILTER_REJECT
      : NodeFilter.FILTER_ACCEPT,
  );
  for (let element; (element = walker.nextNode());) {
    for (const { name, value } of element.attributes) if (/^(aria-|role|src)/.test(name)) parts.push(name, value);
    for (const node of element.childNodes) if (node.nodeType === Node.TEXT_NODE) parts.push(node.data);
    if (element.matches('input, textarea')) parts.push(element.value, element === document.activeElement);
    if (element.role === 'heading') headings.push(element.textContent);
    parts.push(element.scrollTop, element.scrollLeft);
  }
  return { content: parts.join('|'), headings };
}

/** The token and the chosen league. */
export function serializeSession() {
  return `${localStorage.token} ${JSON.parse(localStorage['store:preferences']).state.leagueId}`;
}

/** The stores that hold writes until the server accepts them. */
export function serializeStores() {
  const entries = Object.entries(localStorage).filter(([key]) =>
    /^(scoring:|store:(\w+Outbox|follows|paymentMarks|dismissals))/.test(key),
  );
  return JSON.stringify(entries.sort());
}

/** An init script. Counts toasts and calls that leave the page in window.effectCount, and cancels those calls. */
export function countEffects() {
  window.effectCount = 0;
  const countEffect = async () => void window.effectCount++;
  window.open = window.print = navigator.share = navigator.clipboard.writeText = countEffect;
  Notification.requestPermission = countEffect;
  // File choosers and downloads open through a synthetic click on an element that can be detached.
  HTMLAnchorElement.prototype.click = HTMLInputElement.prototype.click = countEffect;
  HTMLInputElement.prototype.dispatchEvent = countEffect;
  let toastText;
  new MutationObserver(() => {
    const previousText = toastText;
    toastText = [...document.querySelectorAll('[role=status]')].map(({ textContent }) => textContent).join('');
    if (toastText && toastText !== previousText) countEffect();
  }).observe(document, { subtree: true, childList: true, characterData: true });
}
