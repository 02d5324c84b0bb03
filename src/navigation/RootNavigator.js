import { NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ConfirmBoundary } from '../components';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useSignInLinks } from '../screens/signIn/useSignInLinks';
import { StartScreen } from '../screens/start/StartScreen';
import { selectSessionStatus, selectUser } from '../store/sessionSlice';
import { useNavigationTheme } from '../theme';
import { repRoutes } from './repRoutes';
import { RoleNavigator } from './RoleNavigator';
import { supervisorRoutes } from './supervisorRoutes';

const ROUTES_BY_ROLE = { rep: repRoutes, supervisor: supervisorRoutes };

export function RootNavigator() {
  const status = useSelector(selectSessionStatus);
  const role = useSelector(state => selectUser(state)?.role);
  const theme = useNavigationTheme();
  const linkState = useSignInLinks();

  if (status === 'signedOut') {
    return <SignInScreen linkState={linkState} />;
  }
  if (status !== 'signedIn') {
    return <StartScreen hasFailed={status === 'startFailed'} />;
  }
  return (
    <NavigationContainer key={role} theme={theme}>
      <ConfirmBoundary>
        <RoleNavigator routes={ROUTES_BY_ROLE[role]} />
      </ConfirmBoundary>
    </NavigationContainer>
  );
}
