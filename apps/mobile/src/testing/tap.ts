import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the topmost control of this name, which in a dialog is the dialog's, and lets it settle. */
export async function tap(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(() => {
    if (control) fireEvent.press(control);
    return Promise.resolve();
  });
}
