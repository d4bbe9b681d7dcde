import { waitForFrames } from './navigation.ts';

/** Runs in the page. Multiplies font sizes and line heights as React Native does on a phone. */
function applyFontScale(fontScale) {
  /** The props of the Text or TextInput that rendered `element`. react-native-web puts neither prop in the DOM. */
  function getScalingProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    if (!fiberKey) throw new Error(`<${element.localName}> has no __reactFiber property`);
    for (let fiber = element[fiberKey].return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if ('allowFontScaling' in props || 'maxFontSizeMultiplier' in props) return props;
    }
    return {};
  }

  const styleSheet = new CSSStyleSheet();
  const ruleKeys = new Set();

  function scaleText() {
    // Disabled while measuring, so that computed styles are the unscaled ones.
    styleSheet.disabled = true;
    const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
    const sizeLists = elements.map((element) => {
      const { allowFontScaling = true, maxFontSizeMultiplier } = getScalingProps(element);
      const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [fontSize, lineHeight].map((size) => (size === 'normal' ? size : `${parseFloat(size) * multiplier}px`));
    });
    for (const [index, [fontSize, lineHeight]] of sizeLists.entries()) {
      const key = `${fontSize}/${lineHeight}`;
      elements[index].dataset.font = key;
      if (ruleKeys.has(key)) continue;
      ruleKeys.add(key);
      styleSheet.insertRule(
        `[data-font="${key}"] { font-size: ${fontSize} !important; line-height: ${lineHeight} !important }`,
      );
    }
    styleSheet.disabled = false;
  }

  document.adoptedStyleSheets = [styleSheet];
  window.fontScaleObserver?.disconnect();
  if (fontScale !== 1) {
    window.fontScaleObserver = new MutationObserver(scaleText);
    window.fontScaleObserver.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    scaleText();
  }

  // Read by getFontScale of dev/adapters/browserAdapters.tsx.
  document.documentElement.dataset.fontScale = fontScale;
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Emulates the system's text size setting, which a browser ignores, until the next cold start. */
export async function setFontScale(page, fontScale) {
  await page.evaluate(applyFontScale, fontScale);
  await waitForFrames(page);
}
