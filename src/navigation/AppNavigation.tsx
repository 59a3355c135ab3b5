import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {QueryProvider} from '../components/providers/QueryProvider';
import {SheetHost} from '../components/providers/SheetHost';
import {SessionContext} from '../hooks/useSession';
import {useTheme} from '../hooks/useTheme';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {useAccountStore} from '../store/accountStore';
import {AdminStack} from './AdminStack';
import {StudentStack} from './StudentStack';

const stacksByRole = {student: StudentStack, admin: AdminStack};

/** Selects the screens by role. A change of user discards every screen, sheet and cached query. */
export function AppNavigation() {
  const {colors, isRtl, scheme} = useTheme();
  const session = useAccountStore(state => state.session);
  const profileId = session?.profile.id;
  const Content = session ? stacksByRole[session.profile.role] : SignInScreen;
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.page},
  };
  return (
    <SessionContext key={profileId} value={session}>
      <QueryProvider profileId={profileId}>
        <NavigationContainer
          direction={isRtl ? 'rtl' : 'ltr'}
          theme={navigationTheme}>
          <SheetHost>
            <Content />
          </SheetHost>
        </NavigationContainer>
      </QueryProvider>
    </SessionContext>
  );
}
