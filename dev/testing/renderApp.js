import { act, render, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestServices } from './createTestServices.js';

/** Mounts the real App on `app`, a result of `createTestServices`. */
export async function mountApp(app) {
  // `createTestServices` has started the services already.
  const { unmount } = render(<App services={{ ...app.services, start: async () => {} }} />);
  await act(async () => {});

  return {
    ...app,
    user: userEvent.setup(),
    async restart(options) {
      act(() => app.kill());
      unmount();
      return mountApp(await app.restart(options));
    },
  };
}

/** Takes the options of `createTestServices` and adds `user` to its result. */
export async function renderApp(options) {
  return mountApp(await createTestServices(options));
}
