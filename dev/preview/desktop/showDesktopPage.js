/* global __PORTS__ */
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { PUBLIC_FORM_LINK, WORKSPACE_HOST } from '../../localInstance';
import './desktop.css';

const SECOND_PHONE_URL = `http://${location.hostname}:${__PORTS__.secondPhonePreview}/`;
const PUBLIC_FORM_URL = `${SECOND_PHONE_URL}?link=${PUBLIC_FORM_LINK}`;

function PhoneFrame({ title, url }) {
  return (
    <div className="phone">
      <div className="phone-status-bar" />
      <iframe title={title} src={url} allow="camera; microphone; geolocation; clipboard-write" />
    </div>
  );
}

function DesktopPage() {
  const [secondPhoneUrl, setSecondPhoneUrl] = useState(null);

  return (
    <main className="desktop">
      <aside>
        <h1>Constata</h1>
        <p>The phone app in a browser, connected to the local emulators.</p>
        <h2>Workspace address</h2>
        <code>{WORKSPACE_HOST}</code>
        <h2>Second phone</h2>
        <p>It has its own storage, so it can join a live session as a guest.</p>
        <button onClick={() => setSecondPhoneUrl(secondPhoneUrl ? null : SECOND_PHONE_URL)}>
          {secondPhoneUrl ? 'Hide the second phone' : 'Show a second phone'}
        </button>
        <button onClick={() => setSecondPhoneUrl(PUBLIC_FORM_URL)}>
          Open the public form on it
        </button>
      </aside>
      <PhoneFrame title="Phone" url={`/${location.search}`} />
      {secondPhoneUrl && <PhoneFrame title="Second phone" url={secondPhoneUrl} />}
    </main>
  );
}

/** Shows the app in phone-sized frames; each frame loads the preview again. */
export function showDesktopPage(rootElement) {
  createRoot(rootElement).render(<DesktopPage />);
}
