export const FOOTER_TEXT = {
  de: 'Keine Werbung. Kein Tracking.',
  fr: 'Sans publicité ni pistage.',
  it: 'Senza pubblicità né tracciamento.',
  en: 'No advertising. No tracking.',
};

export const LOGO_SVG = `<svg width="44" height="44" viewBox="0 0 96 96" aria-hidden="true">
  <rect width="96" height="96" rx="24" fill="#ffffff" />
  <path d="M63 27.5A26 26 0 1 0 68.5 62.6M37 48l10 10 27-25" fill="none" stroke="#085ca7"
    stroke-width="8.5" stroke-linecap="round" stroke-linejoin="round" />
</svg>`;

export const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="<%= it.language %>">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#085ca7" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#0b3a66" media="(prefers-color-scheme: dark)">
    <link rel="icon" href="data:,">
    <title><%= it.title %> · <%= it.instanceName %></title>
    <style><%~ it.styles %></style>
  </head>
  <body>
    <header>
      <div>
        ${LOGO_SVG}
        <p><strong><%= it.instanceName %></strong><small>Constata</small></p>
      </div>
    </header>
    <main>
      <h1><%= it.title %></h1>
      <%~ it.body %>
    </main>
    <footer><%= it.footerText %></footer>
  </body>
</html>
`;
