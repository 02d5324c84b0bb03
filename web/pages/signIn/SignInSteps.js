import { useState } from 'react';
import { Button, showToast, TextField } from '../../components';

export function EmailStep({ signIn, email, onEmailChange }) {
  function submitEmail(event) {
    event.preventDefault();
    signIn.requestLink(email);
  }

  return (
    <form noValidate onSubmit={submitEmail}>
      <h1>Sign in</h1>
      <p>We’ll email you a link and a code. There’s no password to remember.</p>
      <TextField
        label="Work email"
        type="email"
        autoComplete="email"
        placeholder="name@company.com"
        autoFocus
        value={email}
        onChange={onEmailChange}
        error={signIn.errorMessage}
      />
      <Button type="submit" variant="primary" isBusy={signIn.isBusy}>
        Email me a link
      </Button>
    </form>
  );
}

export function CodeStep({ signIn, email }) {
  const [code, setCode] = useState('');

  function submitCode(event) {
    event.preventDefault();
    signIn.verifyCode(email, code.replace(/\D/g, ''));
  }

  async function resendEmail() {
    if (await signIn.requestLink(email)) {
      setCode('');
      showToast({ title: 'We sent a new email' });
    }
  }

  return (
    <form noValidate onSubmit={submitCode}>
      <h1>Check your email</h1>
      <p>
        Open the link that we sent to <strong>{email}</strong>, or type its code
        here. Both work for 15 minutes.
      </p>
      <TextField
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChange={setCode}
        error={signIn.errorMessage}
      />
      <Button type="submit" variant="primary" isBusy={signIn.isBusy}>
        Sign in
      </Button>
      <Button variant="text" disabled={signIn.isBusy} onClick={resendEmail}>
        Send a new email
      </Button>
      <Button variant="text" onClick={signIn.returnToEmail}>
        Use another address
      </Button>
    </form>
  );
}
