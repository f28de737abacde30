import { isRefusal, refusalOf, Unreachable } from './failure';
import { finishSignOut } from './leaving';
import type { Urgency } from './reloader';
import { accessOf, type InputArgs, type Output, type Route } from './routes';
import { accessToken, endSession, memberIdOf, session } from './session';
import { finishSwitchBack } from './switch-back';
import { send } from './transport';

/** For a route that is only known while the app runs, and for a request in the background. */
export async function callAny(
  route: Route,
  input: unknown,
  ...urgency: [Urgency?]
): Promise<unknown> {
  if (accessOf(route) === 'anyone') {
    // A new sign-in would replace the token that is needed to end the previous one.
    await finishSignOut();
    return send(route, input);
  }

  const member = memberIdOf(session.get());
  const stillHere = () => memberIdOf(session.get()) === member;
  const sendWith = async (token: string) => {
    await finishSwitchBack(token);
    if (!stillHere()) throw new Unreachable('Another member signed in');
    return send(route, input, token, ...urgency);
  };
  try {
    const token = await accessToken();
    return await sendWith(token).catch(async (error: unknown) => {
      if (!isRefusal(error, 'signed_out')) throw error;
      return sendWith(await accessToken(token));
    });
  } catch (error) {
    if (isRefusal(error, 'membership_inactive') && stillHere()) {
      await endSession('membership_inactive', refusalOf(error)?.values);
    }
    throw error;
  }
}

/** Calls a route as the signed-in member. Screens use the hooks that are built on it. */
export const call = <R extends Route>(route: R, ...[input]: InputArgs<R>) =>
  callAny(route, input) as Promise<Output<R>>;
