// Runs in the page. React Native for Web ignores the system text size, `maxFontSizeMultiplier` and
// `adjustsFontSizeToFit`, so this script applies them from each text element's React props.
const TEXT_COMPONENT_NAMES = ['Text', 'TextInput'];
/** Below 1, because `clientWidth` and `scrollWidth` are rounded to whole pixels. */
const FITTED_WIDTH_FRACTION = 0.97;
const processedElements = new WeakSet();

function findTextProps(element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
  while (fiber && !TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName)) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}

function scaleText(element, scale) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

function emulateNativeText(element) {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = findTextProps(element);
  const scale = allowFontScaling ? Math.min(window.fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const isSizeInherited = element.matches('[dir=auto] *') && !maxFontSizeMultiplier;
  if (scale !== 1 && !isSizeInherited) scaleText(element, scale);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    scaleText(element, (element.clientWidth / element.scrollWidth) * FITTED_WIDTH_FRACTION);
  }
}

new MutationObserver(() => {
  for (const element of document.querySelectorAll(
    '[dir=auto], [dir=auto] span, #root :is(input, textarea)',
  )) {
    if (!processedElements.has(element)) emulateNativeText(element);
    processedElements.add(element);
  }
}).observe(document, { childList: true, subtree: true });
