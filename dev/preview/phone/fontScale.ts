import {Dimensions, type TextProps} from 'react-native';

// react-native-web ignores the system text size and drops the props that limit
// it. This module scales the DOM as a phone would, with the props from React.
const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] span, input)';
const SCALED_ATTRIBUTE = 'data-scaled-text';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

let fontScale = 1;

function getTextScale(element: Element): number {
  const [, elementFiber] = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )!;
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return Math.min(fontScale, maxFontSizeMultiplier);
    }
  }
  return fontScale;
}

function scaleTexts(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) {
    return;
  }
  // All sizes are read first, because nested text inherits them.
  const texts = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight, scale: getTextScale(element)};
  });
  for (const {element, fontSize, lineHeight, scale} of texts) {
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

const observer = new MutationObserver(scaleTexts);

// Registered on import, so it runs before the listeners of `useWindowDimensions`.
Dimensions.addEventListener('change', ({window}) => {
  window.fontScale = fontScale;
});

/** Sets the system text size, where 1 is the default and 2 is 200%. */
export function setFontScale(scale: number): void {
  if (scale === fontScale) {
    return;
  }
  fontScale = scale;
  observer.disconnect();
  if (scale !== 1) {
    observer.observe(document.body, {subtree: true, childList: true});
  }
  scaleTexts();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
