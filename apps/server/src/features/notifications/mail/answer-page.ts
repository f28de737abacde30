/** What a feature declares so that its subjects can be followed and answered from a mail. */
import type { Contract } from '@clubmatch/contract';
import type { Person } from '@clubmatch/contract/fields';
import type { Language } from '@clubmatch/domain/languages';
import type { ContractRouterClient } from '@orpc/contract';
import type { Fact } from '../../../platform/pages/layout';
import type { Phrases } from './phrases';

export interface Reader {
  /**
   * The app's own routes, on behalf of the link's member. A page reads and acts through nothing
   * else.
   */
  api: ContractRouterClient<Contract>;
  memberId: string;
  language: Language;
  say: Phrases;
}

export interface Choice {
  /** Names exactly what is agreed to, so that a page that is out of date agrees to nothing else. */
  key: string;
  label: string;
  look?: 'secondary' | 'plain';
  act: () => Promise<unknown>;
  /** For what cannot be undone: the page first asks this. */
  ask?: string;
  /** Shown afterwards, in the place of the subject's state. */
  done?: string;
}

/** A subject as it stands now. */
export interface View {
  title: string;
  /** In one sentence, such as "This game is full now." */
  state?: string;
  /** It will not happen, or not with this member. */
  isOff?: boolean;
  facts: Fact[];
  /** All that the link can do. */
  choices: Choice[];
  /** Without this, a notice that asked for an answer is not mailed any more. */
  awaitsAnswer: boolean;
  /** The link works only while its member may meet all of these. */
  people: Person[];
  /** When the link stops working, in milliseconds. */
  until: number;
  /** A match of the member's, for a calendar file. */
  matchId?: string | null;
  /** The app route that shows the subject, if it is not `/kind/id`. */
  path?: string;
}

/** It throws a refusal for a subject that the member may not see. */
export type AnswerPage = (reader: Reader, id: string) => Promise<View>;
