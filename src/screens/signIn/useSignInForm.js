import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  CODE_LENGTH,
  getCodeError,
  getEmailError,
} from '../../api/signInInput';
import { useSignInRequest } from '../../api/useSignInRequest';
import { showToast } from '../../components';
import { sendSignInLink, signIn } from '../../store/sessionThunks';

/** Holds the state of the two sign-in steps: the email address, then the emailed code. */
export function useSignInForm() {
  const dispatch = useDispatch();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const { isBusy, errorMessage, runRequest, clearError } = useSignInRequest();
  const address = email.trim();

  async function requestLink() {
    const isSent = await runRequest(
      () => dispatch(sendSignInLink(address)),
      getEmailError(address),
    );
    if (isSent) {
      if (isLinkSent) {
        showToast({ title: 'We sent a new email' });
      }
      setCode('');
      setIsLinkSent(true);
    }
  }

  const verifyCode = enteredCode =>
    runRequest(
      () => dispatch(signIn({ email: address, code: enteredCode })),
      getCodeError(enteredCode),
    );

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
      clearError();
    },
    changeCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      setCode(digits);
      clearError();
      if (digits.length === CODE_LENGTH && digits !== code) {
        verifyCode(digits);
      }
    },
    returnToEmail() {
      setIsLinkSent(false);
      clearError();
    },
  };
}
