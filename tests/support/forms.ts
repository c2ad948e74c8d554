import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Waits for the button. Of several with one name, it presses the last: a dialog's. */
export async function pressButton(name: string) {
  const buttons = await screen.findAllByRole('button', { name });
  await fireEventAsync.press(buttons.at(-1)!);
}
