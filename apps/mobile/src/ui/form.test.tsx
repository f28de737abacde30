import { SignInForm } from '@clubmatch/contract/accounts';
import { fireEvent, screen } from '@testing-library/react-native';
import { useAction } from '@/client/action';
import { refuse, renderScreen } from '@/testing/render-screen';
import { Button } from './button';
import { FormFailure, FormText, useSchemaForm } from './form';
import { Screen } from './screen';

function Example() {
  const signIn = useAction('accounts.signIn');
  const form = useSchemaForm(() => SignInForm, { email: '', password: '' });
  const submit = form.submit((values) => signIn.run({ ...values, device: 'phone' }), {
    wrong_credentials: 'password',
  });
  return (
    <Screen title="Example" footer={<Button label="Go" onPress={submit} />}>
      <FormText form={form} name="email" kind="email" label="Address" />
      <FormText form={form} name="password" kind="password" label="Secret" />
      <FormFailure form={form} />
    </Screen>
  );
}

function fillIn(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('Address'), email);
  fireEvent.changeText(screen.getByLabelText('Secret'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Go' }));
}

test('bad input is explained in Dutch, and nothing is sent', async () => {
  const signIn = jest.fn();
  await renderScreen(<Example />, { language: 'nl', api: { 'accounts.signIn': signIn } });
  fillIn('sanne', '');
  expect(await screen.findByText(/^Vul een e-mailadres in/)).toBeOnTheScreen();
  expect(screen.getByText('Vul dit in')).toBeOnTheScreen();
  expect(signIn).not.toHaveBeenCalled();
});

test("the server's problem with a field is shown, and the text stays", async () => {
  const fields = { password: { code: 'too_short', limit: 8 } };
  const signIn = jest.fn(() => refuse('invalid_input', { fields }));
  await renderScreen(<Example />, { api: { 'accounts.signIn': signIn } });
  fillIn(' Sanne@Example.com', 'short');
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(signIn.mock.calls[0][0].email).toBe('sanne@example.com');
  expect(screen.getByLabelText('Secret')).toHaveDisplayValue('short');
});

test('a form that cannot reach the server says so', async () => {
  await renderScreen(<Example />, { offline: true });
  fillIn('sanne@example.com', 'secret');
  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
