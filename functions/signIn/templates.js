// Eta templates. `it.text` holds the page's texts, `it.labels` the shared ones and `it.error` the
// message for `it.errorCode`. Only constants are interpolated with `${}`; data goes through `<%= %>`.
import { MIN_PASSWORD_LENGTH } from '../members/passwords.js';

export const MAX_INPUT_LENGTH = 256;

export const STYLES = /* CSS */ `
.code-input { text-align: center; font-weight: 600; font-variant-numeric: tabular-nums; }
.digits { min-height: 60px; font-size: 1.75rem; letter-spacing: 0.2em; }
.selectable { -webkit-user-select: all; user-select: all; }
.recovery-codes { list-style: none; font: 600 1rem/2 ui-monospace, monospace; letter-spacing: 0.03em; }
`;

const LEAD = '<p class="lead"><%= it.text.lead %></p>';

const TOKEN_INPUT = `<% if (it.token) { %>
  <input type="hidden" name="token" value="<%= it.token %>">
<% } %>`;

/** Returns a labelled input, which shows `it.error` if `it.errorCode` is in `errorCodes`. */
function buildField({ name, labelKey = name, attributes, errorCodes = [] }) {
  const hasError = `${JSON.stringify(errorCodes)}.includes(it.errorCode)`;
  return `<div class="field">
    <label for="${name}"><%= it.labels.${labelKey} %></label>
    <input id="${name}" name="${name}" required maxlength="${MAX_INPUT_LENGTH}" ${attributes}
      <% if (${hasError}) { %> aria-invalid="true" aria-describedby="error" <% } %>>
    <% if (${hasError}) { %><p id="error" class="error" role="alert"><%= it.error %></p><% } %>
  </div>`;
}

const EMAIL_ATTRIBUTES = `type="email" autocomplete="username" value="<%= it.email ?? '' %>"`;
const NEW_PASSWORD_ATTRIBUTES = `type="password" autocomplete="new-password"
  passwordrules="minlength: ${MIN_PASSWORD_LENGTH}"`;
const CODE_ATTRIBUTES = `class="code-input digits" inputmode="numeric" autocomplete="one-time-code"`;

export const TEMPLATES = {
  password: `${LEAD}
    <% if (it.errorCode === 'signInExpired') { %>
      <p class="warning" role="alert"><%= it.error %></p>
    <% } %>
    <form method="post">
      ${buildField({ name: 'email', attributes: EMAIL_ATTRIBUTES })}
      ${buildField({
        name: 'password',
        attributes: 'type="password" autocomplete="current-password"',
        errorCodes: ['wrongPassword', 'rateLimited'],
      })}
      <button name="step" value="password"><%= it.text.submit %></button>
    </form>
    <p class="hint"><%= it.text.hint %></p>`,

  secondFactor: `${LEAD}
    <form method="post">
      ${TOKEN_INPUT}
      ${buildField({
        name: 'code',
        attributes: `${CODE_ATTRIBUTES} autofocus`,
        errorCodes: ['wrongCode', 'rateLimited'],
      })}
      <button name="step" value="secondFactor"><%= it.labels.confirm %></button>
      <button name="step" value="switchToRecoveryCode" class="secondary" formnovalidate>
        <%= it.text.alternative %>
      </button>
    </form>`,

  recoveryCode: `${LEAD}
    <form method="post">
      ${TOKEN_INPUT}
      ${buildField({
        name: 'code',
        labelKey: 'recoveryCode',
        attributes: `class="code-input" autocomplete="off" autocapitalize="characters"
          autocorrect="off" spellcheck="false" autofocus`,
        errorCodes: ['wrongRecoveryCode', 'rateLimited'],
      })}
      <button name="step" value="recoveryCode"><%= it.labels.confirm %></button>
      <button name="step" value="switchToSecondFactor" class="secondary" formnovalidate>
        <%= it.text.alternative %>
      </button>
    </form>
    <p class="hint"><%= it.text.hint %></p>`,

  enrolment: `${LEAD}
    <h2><%= it.text.addAccount %></h2>
    <a class="button secondary" href="<%= it.totp.uri %>"><%= it.text.openAuthenticator %></a>
    <p class="hint"><%= it.text.hint %></p>
    <img class="qr-code" width="180" height="180" src="<%= it.totp.qrCodeUrl %>"
      alt="<%= it.text.qrCode %>">
    <p id="totp-key" class="code selectable"><%= it.totp.key %></p>
    <hr>
    <h2><%= it.text.enterCode %></h2>
    <form method="post">
      ${TOKEN_INPUT}
      ${buildField({
        name: 'code',
        attributes: `${CODE_ATTRIBUTES} <%= it.error ? 'autofocus' : '' %>`,
        errorCodes: ['wrongCode'],
      })}
      <button name="step" value="enrolment"><%= it.labels.confirm %></button>
    </form>`,

  recoveryCodeList: `${LEAD}
    <ul class="code recovery-codes selectable">
      <% for (const recoveryCode of it.recoveryCodes) { %><li><%= recoveryCode %></li><% } %>
    </ul>
    <p class="warning"><%= it.text.warning %></p>
    <% if (it.token) { %>
      <form method="post">
        ${TOKEN_INPUT}
        <button name="step" value="completion"><%= it.text.submit %></button>
      </form>
    <% } else { %>
      <p><%= it.text.nextStep %></p>
    <% } %>`,

  newPassword: `${LEAD}
    <form method="post">
      ${buildField({ name: 'email', attributes: `${EMAIL_ATTRIBUTES} readonly` })}
      ${buildField({
        name: 'password',
        labelKey: 'newPassword',
        attributes: NEW_PASSWORD_ATTRIBUTES,
        errorCodes: ['passwordTooShort'],
      })}
      ${buildField({
        name: 'passwordConfirmation',
        attributes: NEW_PASSWORD_ATTRIBUTES,
        errorCodes: ['passwordMismatch'],
      })}
      <button><%= it.text.submit %></button>
    </form>`,

  passwordSaved: `${LEAD}<p class="code selectable"><%= it.instanceHost %></p>`,
  linkExpired: LEAD,
  invalidRequest: LEAD,
};
