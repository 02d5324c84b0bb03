const escapeHtml = text =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

// mailparser has already escaped `textAsHtml` and turned its URLs into links.
const renderMessage = ({ to, subject, textAsHtml }) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)}</small>
    ${textAsHtml}
  </article>`;

export function renderInboxPage(messages) {
  return `<!doctype html>
<html lang="en">
  <title>Aislemark mail</title>
  <meta name="color-scheme" content="light dark" />
  <link rel="icon" href="data:," />
  <style>
    body { max-width: 640px; margin: 32px auto; font: 15px/1.5 system-ui, sans-serif; }
    article { border-top: 1px solid #8886; overflow-wrap: anywhere; }
    h2 { margin-bottom: 0; font-size: 17px; }
  </style>
  <h1>Caught mail</h1>
  ${messages.map(renderMessage).join('') || '<p>No mail yet.</p>'}
</html>`;
}
