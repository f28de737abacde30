import { useState } from 'react';
import { isRefusal } from './failure';
import { newId } from './new-id';

/**
 * The id under which a form makes something. It stays the same after a lost reply, so that sending
 * again makes no second one. If the form was changed meanwhile and the first try did arrive, the
 * server refuses. The id is then renewed, so that the member can still send the changed form.
 */
export function useClientId() {
  const [id, setId] = useState(newId);
  const renew = () => setId(newId());
  const send = <Reply>(write: (id: string) => Promise<Reply>) =>
    write(id).catch((error: unknown) => {
      if (isRefusal(error, 'id_already_used')) renew();
      throw error;
    });
  return { id, renew, send };
}
