// The page is one response with no other resources, so it loads on a weak signal.

/** "shield-home" from Material Design Icons (Apache-2.0), as in the app icon. */
const LOGO_PATH =
  'M11,13H13V16H16V11H18L12,6L6,11H8V16H11V13M12,1L21,5V11C21,16.55 17.16,21.74 12,23C6.84,21.74 3,16.55 3,11V5L12,1Z';

export const INVITE_PAGE_STYLE = `
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
    background: #1a365d; color: #1f2937;
    font: 15px/1.45 Inter, system-ui, sans-serif;
  }
  main { width: 100%; max-width: 400px; }
  header { margin-bottom: 24px; color: #eff6ff; text-align: center; }
  header strong { display: block; margin-top: 8px; color: #fff; font-size: 28px; }
  section { padding: 24px 20px; border-radius: 12px; background: #fff; }
  section p { margin-top: 8px; color: #5b6472; }
  h1 { font-size: 22px; line-height: 28px; }
  h2 { margin-top: 24px; padding-top: 20px; border-top: 1px solid #d8dfe8; font-size: 17px; }
  a {
    display: grid; place-items: center; min-height: 52px; margin-top: 20px;
    border-radius: 12px; background: #2563eb; color: #fff;
    font-size: 16px; font-weight: 600; text-decoration: none;
  }
  a:hover, a:active { background: #1e40af; }
  a:focus-visible { outline: 3px solid #1e3a8a; outline-offset: 2px; }
  code {
    display: block; margin: 12px 0; padding: 14px 8px;
    border: 1px solid #bfdbfe; border-radius: 12px; background: #eff6ff; color: #1e3a8a;
    font: 700 22px/28px ui-monospace, Menlo, monospace; letter-spacing: 1px;
    text-align: center; -webkit-user-select: all; user-select: all;
  }
  small { color: #5b6472; font-size: 13px; }
`;

/** The code is in the URL's fragment, so only the browser can read it. */
export const INVITE_PAGE_SCRIPT = `
  function showInvite() {
    const code = location.hash.slice(1).toUpperCase();
    const isComplete = /^([A-Z0-9]{4}-?){3}$/.test(code);
    document.getElementById('invite').hidden = !isComplete;
    document.getElementById('incomplete').hidden = isComplete;
    if (isComplete) {
      document.getElementById('code').textContent = code;
      document.getElementById('open').href = 'standfast://invite/' + code;
    }
  }
  addEventListener('hashchange', showInvite);
  showInvite();
`;

export const INVITE_PAGE_HTML = `<!doctype html>
<html lang="en-AU">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#1a365d">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>Your Standfast invite</title>
  <style>${INVITE_PAGE_STYLE}</style>
</head>
<body>
  <main>
    <header>
      <svg width="72" height="72" viewBox="-6 -6 36 36" aria-hidden="true">
        <rect x="-6" y="-6" width="36" height="36" rx="10" fill="#fff"/>
        <path d="${LOGO_PATH}" fill="#2563eb" fill-rule="evenodd"/>
      </svg>
      <strong>Standfast</strong>
      Assess, repair and reopen
    </header>
    <section id="invite" hidden>
      <h1>You’re invited</h1>
      <p>Open the app on this phone to choose your password.</p>
      <a id="open">Open Standfast</a>
      <h2>Or type your code</h2>
      <p>If the app doesn’t open or is on another phone, enter this invite code from its sign-in screen.</p>
      <code id="code"></code>
      <small>The code works once and lasts 7 days. If you don’t have the app yet, ask the person who invited you.</small>
    </section>
    <section id="incomplete" hidden>
      <h1>This link is incomplete</h1>
      <p>Open the whole link from your invite message, or ask your administrator for a new invite.</p>
    </section>
    <noscript>
      <section>
        <h1>You’re invited</h1>
        <p>Your invite code is the part of this page’s address after the # sign. Open Standfast and enter it from the sign-in screen.</p>
      </section>
    </noscript>
  </main>
  <script>${INVITE_PAGE_SCRIPT}</script>
</body>
</html>
`;
