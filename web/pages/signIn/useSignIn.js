import { useState } from 'react';
import {
  requestSignInLink,
  revokeSession,
  verifySignIn,
} from '../../../src/api/auth';
import { getCodeError, getEmailError } from '../../../src/api/signInInput';
import { useSignInRequest } from '../../../src/api/useSignInRequest';
import { createPortalClient } from '../../session/createPortalClient';
import { saveSessionToken } from '../../session/sessionStorage';

/** Holds the progress of sign-in. `step` is 'email', 'code' or 'rep'. */
export function useSignIn() {
  const [step, setStep] = useState('email');
  const { isBusy, errorMessage, runRequest, clearError } = useSignInRequest();

  async function sendLink(email) {
    await requestSignInLink(createPortalClient(), email);
    setStep('code');
  }

  async function startSession(credentials) {
    const { sessionToken, user } = await verifySignIn(
      createPortalClient(),
      credentials,
    );
    if (user.role === 'supervisor') {
      saveSessionToken(sessionToken);
    } else {
      setStep('rep');
      await revokeSession(createPortalClient(sessionToken));
    }
  }

  return {
    step,
    isBusy,
    errorMessage,
    requestLink: email =>
      runRequest(() => sendLink(email), getEmailError(email)),
    verifyCode: (email, code) =>
      runRequest(() => startSession({ email, code }), getCodeError(code)),
    verifyToken: token => runRequest(() => startSession({ token })),
    returnToEmail() {
      clearError();
      setStep('email');
    },
  };
}
