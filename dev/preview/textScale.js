import { Dimensions } from 'react-native';
import { getAncestorProps } from './reactTree';

// react-native-web sets dir="auto" on each outermost Text.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

function getElementScale(element, textScale) {
  const propsList = getAncestorProps(element);
  if (propsList.some(props => props.allowFontScaling === false)) {
    return 1;
  }
  const cappedProps = propsList.find(props => props.maxFontSizeMultiplier);
  return Math.min(textScale, cappedProps?.maxFontSizeMultiplier ?? Infinity);
}

function scaleLength(length, scale) {
  return length === 'normal' ? length : `calc(${length} * ${scale})`;
}

function scaleTextElements(textScale) {
  const elements = [...document.body.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-text-scaled'));

  // All sizes are read before any is written, since nested text inherits them.
  const sizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [fontSize, lineHeight].map(length =>
      scaleLength(length, getElementScale(element, textScale)),
    );
  });
  elements.forEach((element, index) => {
    const [fontSize, lineHeight] = sizes[index];
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.setAttribute('data-text-scaled', '');
  });
}

/** Emulates the phone's text size setting. */
export function emulateTextScale(textScale) {
  // react-native-web resets fontScale to 1 on every resize.
  function setFontScale() {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  new MutationObserver(() => scaleTextElements(textScale)).observe(
    document.body,
    { subtree: true, childList: true, attributeFilter: ['class'] },
  );
}
