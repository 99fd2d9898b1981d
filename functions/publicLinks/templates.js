const OPEN_IN_APP_TEMPLATE = `
<a class="button" href="<%= it.appLink %>"><%= it.strings.openInApp %></a>
<hr>
<div class="field">
  <h2><%= it.strings.installTitle %></h2>
  <p class="hint"><%= it.strings.installHint %></p>
</div>`;

export const PUBLIC_FORM_TEMPLATE = `
<p class="lead"><%= it.strings.formIntroduction %></p>
<p class="notice">
  <%= it.strings.recipient %><br>
  <strong><%= it.instanceName %></strong><br>
  <%= it.instanceHost %>
</p>
${OPEN_IN_APP_TEMPLATE}`;

export const JOIN_SESSION_TEMPLATE = `
<p class="lead"><%= it.strings.joinIntroduction %></p>
<div class="field">
  <strong><%= it.strings.sessionCode %></strong>
  <p class="code large"><%= it.code %></p>
  <p class="hint"><%= it.strings.workspaceAddress %><br><strong><%= it.instanceHost %></strong></p>
</div>
${OPEN_IN_APP_TEMPLATE}`;

export const INVALID_LINK_TEMPLATE = '<p class="lead"><%= it.strings.invalidHint %></p>';
