import {act, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {ThemeProvider} from '../../src/components/providers/ThemeProvider';
import {schemeColors} from '../../src/constants/theme';
import {setAppearance} from '../../src/store/settingsStore';

// A browser resolves CSS variables itself. On a phone NativeWind's runtime must do it.
test('a colour class of a mounted view follows a change of appearance', async () => {
  render(
    <ThemeProvider>
      <View testID="card" className="bg-card" />
    </ThemeProvider>,
  );

  await act(async () => setAppearance('dark'));

  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: schemeColors.dark.card,
  });
});
