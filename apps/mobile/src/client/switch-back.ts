/**
 * A switch that got no answer may have moved the sign-in all the same, and what is written next
 * would reach the wrong member. So the sign-in is moved back before anything else is sent.
 */
import type { Me } from '@clubmatch/contract/members';
import { storage } from '@/platform/storage';
import { send } from './transport';

const KEY = 'switch-back';

type Member = { clubId: string; memberId: string };

let wanted: Member | null = null;

export async function beginSwitchBack(me: Me) {
  wanted = { clubId: me.club.id, memberId: me.id };
  await storage.set(KEY, wanted);
}

export async function restoreSwitchBack() {
  wanted = await storage.get<Member>(KEY);
}

export async function forgetSwitchBack() {
  wanted = null;
  await storage.remove(KEY);
}

/** It throws while the server cannot be reached. */
export async function finishSwitchBack(token: string) {
  if (!wanted) return;
  await send('accounts.switchClub', wanted, token);
  await forgetSwitchBack();
}
