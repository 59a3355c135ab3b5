import {screen} from '@testing-library/react-native';
import {AppText} from '../../src/components/base/AppText';

/** Returns the content of each AppText that rendered during `action`, as shown by new props. */
export async function recordTextRenders(action: () => Promise<unknown>) {
  const listProps = () =>
    screen.UNSAFE_getAllByType(AppText).map(text => text.props);
  const previousProps = new Set(listProps());
  await action();
  return listProps()
    .filter(props => !previousProps.has(props))
    .map(props => String(props.children));
}
