import { useState } from 'react';
import {
  requestSignInLink,
  revokeSession,
  verifySignIn,
} from '../../../src/api/auth';
import { RequestError } from '../../../src/api/RequestError';
import { createPortalClient } from '../../session/createPortalClient';
import { saveSessionToken } from '../../session/sessionStorage';

/** Holds the progress of sign-in. `step` is 'email', 'code' or 'rep'. */
export function useSignIn() {
  const [step, setStep] = useState('email');
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  /** Runs `sendRequest` and returns whether it succeeded; otherwise shows its error. */
  async function runRequest(sendRequest) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await sendRequest(createPortalClient());
      return true;
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      setErrorMessage(error.message);
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {
    step,
    isBusy,
    errorMessage,
    setErrorMessage,
    requestLink: email =>
      runRequest(async client => {
        await requestSignInLink(client, email);
        setStep('code');
      }),
    verifyCredentials: credentials =>
      runRequest(async client => {
        const { sessionToken, user } = await verifySignIn(client, credentials);
        if (user.role === 'supervisor') {
          saveSessionToken(sessionToken);
        } else {
          setStep('rep');
          await revokeSession(createPortalClient(sessionToken));
        }
      }),
    returnToEmail() {
      setErrorMessage(null);
      setStep('email');
    },
  };
}
