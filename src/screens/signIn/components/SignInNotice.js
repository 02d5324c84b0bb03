import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { selectIsOffline } from '../../../store/deviceSlice';
import { selectIsSessionExpired } from '../../../store/sessionSlice';

/** Says why a link failed, why the user is here again, or that signing in cannot work now. */
export function SignInNotice({ linkState }) {
  const isOffline = useSelector(selectIsOffline);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const { error, retry } = linkState;

  if (error) {
    return (
      <Banner
        tone="danger"
        title="The link didn’t sign you in"
        message={error.message}
        trailing={error.kind === 'refused' ? null : 'Retry'}
        onPress={retry}
      />
    );
  }
  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="You’re offline"
        message="You need a connection to sign in."
      />
    );
  }
  return isSessionExpired ? (
    <Banner
      title="Your session has ended"
      message="Your work is safe on this phone, and uploads when you sign in again."
    />
  ) : null;
}
