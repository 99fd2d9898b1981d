import { PUBLIC_FORM_TOKEN } from '../../dev/localInstance.js';
import { captureScreenshot, test } from '../support/fixtures.js';

const PATHS_BY_STATE = {
  'public-form': `/api/public/${PUBLIC_FORM_TOKEN}`,
  'join-session': '/api/join/K7M4QX',
  invalid: '/api/public/unknown',
};

test('links opened in a browser', async ({ openPhone }) => {
  const phone = await openPhone({ insets: null });

  for (const [state, pagePath] of Object.entries(PATHS_BY_STATE)) {
    await phone.page.goto(pagePath);
    await captureScreenshot(phone, state);
  }
});
