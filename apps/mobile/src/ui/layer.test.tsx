import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderScreen } from '@/testing/render-screen';
import { Button } from './button';
import { leaveForm } from './leave-guard';
import { Select } from './select';
import { Sheet } from './sheet';

const courts = [1, 2].map((value) => ({ value, label: `Court ${value}` }));

/** A sheet that gives way to a second one, which holds a list of choices and asks before it closes. */
function Booking() {
  const [step, setStep] = useState('details');
  const [court, setCourt] = useState(1);
  return (
    <>
      <Sheet title="Booking" open={step === 'details'} onClose={() => setStep('closed')}>
        <Button label="Edit" onPress={() => setStep('form')} />
      </Sheet>
      <Sheet
        title="Edit booking"
        open={step === 'form'}
        onClose={() => leaveForm(true, () => setStep('closed'))}
      >
        <Select label="Court" options={courts} value={court} onChange={setCourt} />
      </Sheet>
    </>
  );
}

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const pressAndroidBack = () => act(async () => modals()[0].props.onRequestClose());

async function openForm() {
  await renderScreen(<Booking />);
  await press('Edit');
  return modals()[0];
}

test('a question over a sheet shares its Modal, and leaving closes both', async () => {
  const modal = await openForm();
  await press('Close');
  expect(modals()).toEqual([modal]);
  expect(screen.queryByRole('heading', { name: 'Edit booking' })).toBeNull();
  await press('Leave');
  expect(modals()).toEqual([]);
});

test('a sheet in a sheet shares its Modal, and Back closes only the upper one', async () => {
  const modal = await openForm();
  await press('Court: Court 1');
  expect(modals()).toEqual([modal]);
  await press('Court 2', 'radio');
  await press('Court: Court 2');
  await pressAndroidBack();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Edit booking' })).toBeTruthy();
});

test('a sheet that replaces another waits until that one has left the screen', async () => {
  await renderScreen(<Booking />);
  act(() => modals()[0].props.onShow());
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  expect(modals()).toEqual([]);
  await screen.findByRole('heading', { name: 'Edit booking' });
  expect(modals()).toHaveLength(1);
});

test('a sheet turns with the phone', async () => {
  expect((await openForm()).props.supportedOrientations).toContain('landscape');
});

test('nothing else makes a Modal', () => {
  const makers = readdirSync('src', { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx$/.test(file))
    .filter((file) => /<Modal\b/.test(readFileSync(`src/${file}`, 'utf8')));
  expect(makers.sort()).toEqual(['ui/layer.tsx', 'ui/layer.web.tsx']);
});
