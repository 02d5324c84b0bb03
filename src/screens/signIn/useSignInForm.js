import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { zCodeVerification } from '../../api/generated/schemas';
import { showToast } from '../../components';
import { zEmail } from '../../domain/email';
import { sendSignInLink, signIn } from '../../store/sessionThunks';

export const CODE_LENGTH = 6;

/** Holds the state of the two sign-in steps: the email address, then the emailed code. */
export function useSignInForm() {
  const dispatch = useDispatch();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const address = email.trim();

  /** Runs `thunk` and returns whether it succeeded; otherwise shows its error. */
  async function runRequest(thunk) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      setErrorMessage(error.message);
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  async function requestLink() {
    if (!zEmail.safeParse(address).success) {
      setErrorMessage('Enter your email address, like name@company.com.');
    } else if (await runRequest(sendSignInLink(address))) {
      if (isLinkSent) {
        showToast({ title: 'We sent a new email' });
      }
      setCode('');
      setIsLinkSent(true);
    }
  }

  async function verifyCode(enteredCode) {
    const credentials = { email: address, code: enteredCode };
    if (zCodeVerification.shape.code.safeParse(enteredCode).success) {
      await runRequest(signIn(credentials));
    } else {
      setErrorMessage(`Enter the ${CODE_LENGTH} digits from the email.`);
    }
  }

  return {
    email,
    address,
    code,
    isLinkSent,
    isBusy,
    errorMessage,
    requestLink,
    submitCode: () => verifyCode(code),
    changeEmail(text) {
      setEmail(text);
      setErrorMessage(null);
    },
    changeCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      setCode(digits);
      setErrorMessage(null);
      if (digits.length === CODE_LENGTH && digits !== code) {
        verifyCode(digits);
      }
    },
    returnToEmail() {
      setIsLinkSent(false);
      setErrorMessage(null);
    },
  };
}
