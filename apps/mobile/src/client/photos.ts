import useSWRImmutable from 'swr/immutable';
import { call } from './api';

async function fetchPhoto([, id]: readonly ['photo', string]) {
  const { jpeg } = await call('members.photo', { id });
  return `data:image/jpeg;base64,${jpeg}`;
}

/** Photos are for clubmates only, and a browser's own request for an image would carry no token. */
export function usePhoto(id: string | null | undefined): string | undefined {
  return useSWRImmutable(id ? (['photo', id] as const) : null, fetchPhoto, { errorRetryCount: 3 })
    .data;
}
