import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getLocalUrl, LOOPBACK_HOST } from '../stack/ports.mjs';
import { renderInboxPage } from './inboxPage.mjs';

const SIGN_IN_LINK_PATTERN = /https?:\/\/\S+\/sign-in\?token=([\w-]+)/;
const CODE_PATTERN = /(?<!\S)\d{6}\b/;

/** `link`, `token`, `appUrl` and `code` are undefined in a mail without a sign-in link. */
function createMessage(id, to, { subject = '', text = '', textAsHtml = '' }) {
  const [link, token] = text.match(SIGN_IN_LINK_PATTERN) ?? [];
  return {
    id,
    to,
    subject,
    text,
    textAsHtml,
    link,
    token,
    appUrl: token && `aislemark://sign-in?token=${token}`,
    code: token && text.match(CODE_PATTERN)?.[0],
  };
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

/** Serves the inbox page and the routes that mailClient.mjs calls. */
function createInboxServer(messages) {
  const claimedIds = new Set();

  function claimSignInMail(response, email) {
    const message = messages.find(
      ({ id, to, token }) => to === email && token && !claimedIds.has(id),
    );
    if (message) {
      claimedIds.add(message.id);
      sendJson(response, 200, message);
    } else {
      sendJson(response, 404, `No unclaimed sign-in mail to ${email}.`);
    }
  }

  return createServer((request, response) => {
    const [path, query] = request.url.split('?');
    if (path === '/messages') {
      sendJson(response, 200, messages);
    } else if (path === '/claims') {
      claimSignInMail(response, new URLSearchParams(query).get('to'));
    } else {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(renderInboxPage(messages));
    }
  });
}

/**
 * Accepts all mail on `smtpPort`, keeps it in memory, newest first, and serves it on `httpPort`.
 * A port of 0 selects a free one.
 */
export async function startMailCatcher({ smtpPort, httpPort, onMessage }) {
  const messages = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          messages.unshift(createMessage(messages.length + 1, address, mail));
          onMessage?.(messages[0]);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));

  const httpServer = createInboxServer(messages);

  const smtpListener = smtpServer.listen(smtpPort, LOOPBACK_HOST);
  httpServer.listen(httpPort, LOOPBACK_HOST);
  await Promise.all([
    once(smtpListener, 'listening'),
    once(httpServer, 'listening'),
  ]);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpListener.address().port}`,
    mailUrl: getLocalUrl(httpServer.address().port),
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
