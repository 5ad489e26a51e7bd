import {act, fireEvent, screen} from '@testing-library/react-native';

async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Presses the button and flushes the updates that follow from it. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export function selectRadio(name: string | RegExp): Promise<void> {
  return pressByRole('radio', name);
}
