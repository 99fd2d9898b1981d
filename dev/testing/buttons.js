import { screen, userEvent } from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });
export const findButton = name => screen.findByRole('button', { name });

/** Waits for the button with the accessible `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await findButton(name));
}
