/**
 * A switch that got no answer may have moved the sign-in all the same, and what is written next
 * would reach the wrong member. So the sign-in is moved back before anything else is sent.
 */
import type { Me } from '@clubmatch/contract/members';
import { storage } from '@/platform/storage';
import { isRefusal, Unreachable } from './failure';
import { beginSignOut } from './leaving';
import { endSession } from './session';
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

/** It throws while the server cannot be reached. The way back to an admin is to sign in again. */
export async function finishSwitchBack(token: string) {
  if (!wanted) return;
  await send('accounts.switchClub', wanted, token).catch(async (error: unknown) => {
    if (!isRefusal(error, 'admin_needs_password')) throw error;
    await beginSignOut();
    await endSession('signed_out');
    // Not as a refusal, which would make the outbox give up on what it was sending.
    throw new Unreachable('The sign-in is with another member');
  });
  await forgetSwitchBack();
}
