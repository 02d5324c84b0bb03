import { useActionState } from 'react';
import { requestSignInMail } from '../../mail/mailClient.mjs';
import logins from '../../seed/logins.json';
import { API_PATH, MAIL_PATH } from '../proxyPaths.mjs';

/** Signs in as a demo user: requests a link, reads it from the caught mail and opens it. */
export function TestLogins({ onSignInUrl }) {
  const [errorMessage, signIn, isPending] = useActionState(
    async (_previousMessage, form) => {
      try {
        const { appUrl } = await requestSignInMail(
          { apiUrl: API_PATH, mailUrl: MAIL_PATH },
          form.get('email'),
        );
        onSignInUrl(appUrl);
        return null;
      } catch (error) {
        return error.message;
      }
    },
    null,
  );

  return (
    <section>
      <h2>Test logins</h2>
      <form action={signIn} className="list">
        {logins.map(({ email, label }) => (
          <button key={email} name="email" value={email} disabled={isPending}>
            {label}
            <small>{email}</small>
          </button>
        ))}
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
