import {Dimensions, type TextProps} from 'react-native';

type Fiber = {memoizedProps: TextProps; return: Fiber | null};

/** react-native-web ignores the scaling props, so they are read from the React fiber of `element`. */
function getMaxScale(element: HTMLElement): number {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Emulates the phone's text size setting when the page's address has `?fontScale=2`. */
export function emulateFontScale() {
  const fontScale = Number(
    new URLSearchParams(location.search).get('fontScale'),
  );
  if (!fontScale) {
    return;
  }

  const reportScale = () =>
    Object.assign(Dimensions.get('window'), {fontScale});
  reportScale();
  Dimensions.addEventListener('change', reportScale);

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[style*=font-size]')
      .forEach(element => {
        if (!scaledElements.has(element)) {
          scaledElements.add(element);
          const scale = Math.min(fontScale, getMaxScale(element));
          const {style} = element;
          style.fontSize = `calc(${style.fontSize} * ${scale})`;
          style.lineHeight = `calc(${style.lineHeight} * ${scale})`;
        }
      });
  }).observe(document.body, {childList: true, subtree: true});
}
