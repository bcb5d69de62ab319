import { Dimensions } from 'react-native';

// react-native-web ignores the system font scale, so this applies one to the DOM.
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea, select';

const styleElement = document.createElement('style');
styleElement.textContent = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;
document.head.append(styleElement);

let fontScale = 1;

/** Returns the props of the components between `element` and its parent element. */
const getComponentProps = element => {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  const props = {};
  for (
    let fiber = element[fiberKey]?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
  }
  return props;
};

const getMultiplier = element => {
  const { allowFontScaling = true, maxFontSizeMultiplier } =
    getComponentProps(element);
  return allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
};

const scaleLength = (length, multiplier) =>
  length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;

const measureText = element => {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const multiplier = getMultiplier(element);
  return {
    element,
    fontSize: scaleLength(fontSize, multiplier),
    lineHeight: scaleLength(lineHeight, multiplier),
  };
};

const scaleNewText = () => {
  const elements = document.querySelectorAll(
    `:is(${TEXT_SELECTOR}):not([data-scaled])`,
  );
  if (elements.length === 0) {
    return;
  }
  styleElement.disabled = true;
  const measurements = [...elements].map(measureText);
  measurements.forEach(({ element, fontSize, lineHeight }) => {
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.toggleAttribute('data-scaled', true);
  });
  styleElement.disabled = false;
};

const observer = new MutationObserver(records => {
  // A changed style can change the size that was scaled, so it is measured again.
  records
    .filter(({ type }) => type === 'attributes')
    .forEach(({ target }) => target.removeAttribute('data-scaled'));
  scaleNewText();
  // Discards the style changes of scaleNewText itself.
  observer.takeRecords();
});

const reportFontScale = () => {
  Dimensions.get('window').fontScale = fontScale;
};
Dimensions.addEventListener('change', reportFontScale);

/** Scales text as the system setting does, within each text's `maxFontSizeMultiplier`. */
export const setFontScale = nextFontScale => {
  fontScale = nextFontScale;
  reportFontScale();
  observer.disconnect();
  document
    .querySelectorAll('[data-scaled]')
    .forEach(element => element.removeAttribute('data-scaled'));
  if (fontScale !== 1) {
    scaleNewText();
    observer.observe(document.body, {
      attributeFilter: ['class', 'style'],
      childList: true,
      subtree: true,
    });
  }
};
