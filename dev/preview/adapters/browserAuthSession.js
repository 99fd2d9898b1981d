import { WORKSPACE_HOST } from '../../localInstance';

const REDIRECT_URI = 'constata://sign-in';
// vite.config.mjs sends a redirect to the app's scheme here, with the target as the fragment.
const REDIRECT_PAGE_PATH = '/app-redirect.html';

const DIALOG_HTML = `
  <header><button aria-label="Close browser">×</button>${WORKSPACE_HOST}</header>
  <iframe title="Browser session"></iframe>`;

function watchForRedirect(frameWindow, onRedirect) {
  if (frameWindow.location.pathname === REDIRECT_PAGE_PATH) {
    onRedirect(frameWindow.location.hash.slice(1));
  }
  frameWindow.addEventListener('click', event => {
    const link = event.target.closest(`a[href^="${REDIRECT_URI}"]`);
    if (link) {
      event.preventDefault();
      onRedirect(link.href);
    }
  });
}

function openAuthSession(url) {
  const dialog = document.createElement('dialog');
  dialog.className = 'browser-session';
  dialog.innerHTML = DIALOG_HTML;
  dialog.querySelector('button').addEventListener('click', () => dialog.close());

  const frame = dialog.querySelector('iframe');
  frame.src = url;
  frame.addEventListener('load', () =>
    watchForRedirect(frame.contentWindow, redirectUrl => dialog.close(redirectUrl)),
  );

  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
  });
}

/** Shows the instance's real sign-in page in a sheet, as the phone's browser session does. */
export function createBrowserAuthSession() {
  return { redirectUri: REDIRECT_URI, openAuthSession };
}
