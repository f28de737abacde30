import { act, fireEvent, screen } from '@testing-library/react-native';
import { enqueue } from '@/client/outbox';
import { Unreachable } from '@/client/failure';
import { refuse, renderScreen, tom } from '@/testing/render-screen';
import { ChatScreen } from './chat-screen';
import { ChatsScreen } from './chats-screen';
import { createMemoryChat } from './memory-transport';
import { TransportContext } from './use-thread';

const id = '00000000-0000-4000-8000-0000000000aa';
const person = (name) => ({ id: name, name, photoId: null });

const conversation = (...names) => ({
  id,
  about: { kind: 'challenge', id, sport: 'padel', startsAt: null },
  others: names.map(person),
  unread: 0,
  last: null,
});

async function send(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

it('in a group, names who wrote, who has read and who is typing', async () => {
  const transportOf = createMemoryChat();
  await transportOf('Bram').send({ threadId: id, id: '1', body: 'Who has balls?' });
  await renderScreen(
    <TransportContext value={transportOf(tom.id)}>
      <ChatScreen />
    </TransportContext>,
    { params: { id }, api: { 'chat.thread': () => conversation('Bram', 'Lotte', 'Noor') } },
  );
  expect(await screen.findByText('Bram')).toBeOnTheScreen();
  await send('I do');
  await act(async () => {
    await transportOf('Lotte').markRead(id, 2);
    transportOf('Noor').typing(id);
  });
  expect(screen.getByText('12:00 · Read by Lotte')).toBeOnTheScreen();
  expect(screen.getByText('Noor is typing…')).toBeOnTheScreen();
});

it('keeps the text of a message that is too long or refused, and sends it on a retry', async () => {
  const sent = jest
    .fn(({ id, body }) => ({ id, body, seq: 1, senderId: tom.id, sentAt: tom.club.now }))
    .mockImplementationOnce(() => refuse('invalid_input'));
  await renderScreen(<ChatScreen />, {
    params: { id },
    api: {
      'chat.thread': () => conversation('Sanne'),
      'chat.messages': () => ({ items: [], lastSeq: 0, reads: [] }),
      'chat.send': sent,
    },
  });
  await send('  ');
  await send('x'.repeat(1002));
  expect(screen.getByText('This message is 2 characters too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(1002));
  expect(sent).not.toHaveBeenCalled();

  await send('Court 3');
  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('12:00')).toBeOnTheScreen();
  expect(screen.getAllByText('Court 3')).toHaveLength(1);
});

it("lists a thread's first message in Chats while it waits to be sent", async () => {
  await renderScreen(<ChatsScreen />, {
    api: {
      'chat.conversations': () => ({ items: [], next: null }),
      'chat.thread': () => conversation('Sanne'),
      'chat.send': () => Promise.reject(new Unreachable()),
    },
  });
  await act(() => enqueue('chat.send', '1', { threadId: id, id: '1', body: 'Court 3?' }));
  expect(await screen.findByText('Waiting to send: Court 3?')).toBeOnTheScreen();
});
