import { session } from '@/client/session';
import { createStore } from '@/client/store';

/** Carries an address from one form to the next. In a link it would stay in the browser's history. */
export const typedEmail = createStore('');

session.subscribe(({ status }) => status === 'signedIn' && typedEmail.set(''));
