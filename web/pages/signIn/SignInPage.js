import { useEffect, useEffectEvent, useState } from 'react';
import { Navigate, useLocation, useNavigate } from 'react-router';
import { Button } from '../../components';
import { CenteredCard } from '../../layout/CenteredCard';
import { readReturnPath, useSessionToken } from '../../session/sessionStorage';
import { RepNotice } from './RepNotice';
import { CodeStep, EmailStep } from './SignInSteps';
import { useSignIn } from './useSignIn';

/** Uses the emailed link's token at once, unless that would replace a session. */
function LinkStep({ isSignedIn, isBusy, onVerify, onCancel }) {
  const [needsConfirmation] = useState(isSignedIn);
  const verifyLink = useEffectEvent(onVerify);
  useEffect(() => {
    if (!needsConfirmation) {
      verifyLink();
    }
  }, [needsConfirmation]);

  return needsConfirmation ? (
    <>
      <h1>You’re already signed in</h1>
      <p>This link signs this browser in to the account that it was sent to.</p>
      <Button variant="primary" onClick={onCancel}>
        Stay in this account
      </Button>
      <Button isBusy={isBusy} onClick={onVerify}>
        Sign in with the link
      </Button>
    </>
  ) : (
    <p role="status">Signing you in…</p>
  );
}

export function SignInPage() {
  const { hash, state } = useLocation();
  const navigate = useNavigate();
  const isSignedIn = useSessionToken() !== null;
  const signIn = useSignIn();
  const [email, setEmail] = useState('');
  // The token is in the URL's fragment, which no request or access log contains.
  const token = new URLSearchParams(hash.slice(1)).get('token');
  const discardToken = () => navigate('/sign-in', { replace: true });

  function renderStep() {
    if (token) {
      return (
        <LinkStep
          isSignedIn={isSignedIn}
          isBusy={signIn.isBusy}
          onVerify={() => signIn.verifyToken(token).then(discardToken)}
          onCancel={discardToken}
        />
      );
    }
    if (signIn.step === 'rep') {
      return (
        <>
          <RepNotice />
          <Button onClick={signIn.returnToEmail}>Use another address</Button>
        </>
      );
    }
    if (isSignedIn) {
      return <Navigate to={state?.returnPath ?? readReturnPath()} replace />;
    }
    return signIn.step === 'code' ? (
      <CodeStep signIn={signIn} email={email.trim()} />
    ) : (
      <EmailStep
        signIn={signIn}
        email={email.trim()}
        onEmailChange={setEmail}
      />
    );
  }

  return <CenteredCard>{renderStep()}</CenteredCard>;
}
