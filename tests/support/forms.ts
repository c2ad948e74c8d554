import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './timers';

export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Waits for an enabled button. Of several with one name, it presses the last: a dialog's. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1)!);
  await advanceTimers();
}

/** Waits for a control of any role by its accessibility label, and presses it. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTimers();
}
