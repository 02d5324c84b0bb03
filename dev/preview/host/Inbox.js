import { useEffect, useState } from 'react';
import { listMessages } from '../../mail/mailClient.mjs';
import { MAIL_PATH } from '../proxyPaths.mjs';

const POLL_INTERVAL_MS = 1500;

export function Inbox({ onSignInUrl }) {
  const [{ messages, error }, setResult] = useState({ messages: [] });

  useEffect(() => {
    const loadMessages = () =>
      listMessages(MAIL_PATH).then(
        loaded => setResult({ messages: loaded }),
        failure => setResult({ messages: [], error: failure }),
      );
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section className="inbox">
      <h2>
        Mail
        <a href={`${MAIL_PATH}/`} target="_blank" rel="noreferrer">
          Open inbox
        </a>
      </h2>
      {error && <p role="alert">{error.message}</p>}
      {messages.length === 0 && <small>Sent mail appears here.</small>}
      {messages.map(message => (
        <article key={message.id}>
          {message.subject}
          <small>To {message.to}</small>
          {message.appUrl && (
            <div className="row">
              <code>{message.code}</code>
              <button onClick={() => onSignInUrl(message.appUrl)}>
                Open link on phone
              </button>
            </div>
          )}
        </article>
      ))}
    </section>
  );
}
