import { useState } from 'react';
import { RequestError } from './RequestError';

const LOCAL_FAILURE_MESSAGE =
  'Couldn’t sign in. Check that this device has free storage.';

/** Holds the progress and the error message of a sign-in form's requests. */
export function useSignInRequest() {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  /** Calls `sendRequest` unless `inputError` is set, and returns whether it succeeded. */
  async function runRequest(sendRequest, inputError = null) {
    setErrorMessage(inputError);
    if (inputError) {
      return false;
    }
    setIsBusy(true);
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (error instanceof RequestError) {
        setErrorMessage(error.message);
      } else {
        console.error('Signing in failed.', error);
        setErrorMessage(LOCAL_FAILURE_MESSAGE);
      }
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  const clearError = () => setErrorMessage(null);
  return { isBusy, errorMessage, runRequest, clearError };
}
