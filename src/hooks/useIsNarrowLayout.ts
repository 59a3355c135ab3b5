import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone, or with text so large that rows must wrap. */
export function useIsNarrowLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
