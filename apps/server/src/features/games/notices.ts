import { momentNotice } from '../notifications/deeds';

export const gameNotices = {
  invited: momentNotice(
    'challenges',
    ['Speel je mee?', 'Er is een plek voor je op {when}.'],
    ['Will you play?', 'A seat is kept for you on {when}.'],
  ),
  wanted: momentNotice(
    'games',
    ['Speler gezocht', 'Een partij van jouw niveau op {when} heeft nog plek.'],
    ['Player wanted', 'A game at your level on {when} has a seat.'],
  ),
  full: momentNotice(
    'matches',
    ['Jullie spelen', 'De partij van {when} is compleet.'],
    ['Game on', 'The game on {when} has all its players.'],
  ),
  seated: momentNotice(
    'matches',
    ['Je doet mee', 'Er kwam een plek vrij op {when}.'],
    ['You are in', 'A seat came free on {when}.'],
  ),
  droppedOut: momentNotice(
    'matches',
    ['Invaller gezocht', 'Iemand kan niet op {when}. We zoeken een invaller.'],
    ['Looking for a substitute', "Somebody can't play on {when}. We are asking others."],
  ),
  replaced: momentNotice(
    'matches',
    ['Invaller gevonden', 'Iemand neemt je plek op {when} over.'],
    ['Substitute found', 'Somebody takes your seat on {when}.'],
  ),
  unseated: momentNotice(
    'matches',
    ['Je plek is vrijgegeven', 'Je hebt al een wedstrijd op {when}.'],
    ['Your seat was given up', 'You have another match on {when}.'],
  ),
  moved: momentNotice(
    'matches',
    ['Partij verplaatst', 'De partij is nu op {when}. Kun je dan? Ga opnieuw op de wachtlijst.'],
    ['Game moved', 'The game is now on {when}. If that suits you, join the waiting list again.'],
  ),
  lapsed: momentNotice(
    'matches',
    ['Partij gaat niet door', 'Er waren te weinig spelers voor {when}.'],
    ['Game is off', 'There were too few players for {when}.'],
  ),
  cancelled: momentNotice(
    'matches',
    ['Partij gaat niet door', 'De partij van {when} is afgezegd.'],
    ['Game is off', 'The game on {when} was called off.'],
  ),
};
