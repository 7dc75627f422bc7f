import { act, fireEvent, screen } from '@testing-library/react-native';

// Each event is awaited, because react-hook-form validates asynchronously.

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Fills the field of each label in `textByLabel`, then presses the button named `buttonName`. */
export async function submitForm(textByLabel, buttonName) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
  await pressButton(buttonName);
}
