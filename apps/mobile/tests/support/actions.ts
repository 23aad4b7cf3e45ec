import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

export async function submitField(fieldLabel: string, text: string, buttonName: string) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
  await pressButton(buttonName);
}
