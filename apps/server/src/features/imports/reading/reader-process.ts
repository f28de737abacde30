/** The entry point of the process in which files are read. See `isolated.ts`. */
import { readBookings } from './bookings';
import type { ReadRequest } from './isolated';
import { readMembers } from './members';

const read = (request: ReadRequest) =>
  request.kind === 'members'
    ? readMembers(request.bytes, request.options)
    : readBookings(request.bytes, request.options);

process.on('message', (request: ReadRequest) => {
  const answer = (reply: unknown) => process.send?.(reply);
  read(request).then(answer, answer);
});
process.send?.('ready');
