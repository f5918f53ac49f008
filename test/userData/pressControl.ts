import {fireEvent, screen} from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

export async function pressControl(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export async function openMainTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
}
