/** The one screen on which somebody joins from a mail: sports, levels and the house rules. */
import type { ProfileForm } from '@clubmatch/contract/members';
import { AVERAGE_LEVEL, selfLevels } from '@clubmatch/domain/joining';
import { listRatingOf } from '@clubmatch/domain/known-levels';
import type { Language } from '@clubmatch/domain/languages';
import { type Sport, formatsOf, sportName, sports } from '@clubmatch/domain/sports';
import { html } from '../../platform/pages/html';
import type { Opened } from './join-link';
import { joinWords } from './join-words';

/** `needed` is the sport that the reader is invited to. */
export function readJoinForm(language: Language, form: URLSearchParams, needed?: Sport) {
  const words = joinWords[language];
  const chosen: ProfileForm['sports'] = sports.flatMap((sport) => {
    const selfLevel = selfLevels.find((level) => String(level) === form.get(sport));
    return selfLevel ? { sport, selfLevel } : [];
  });
  if (needed && !chosen.some(({ sport }) => sport === needed))
    return { problem: words.needsLevel(sportName(needed)) };
  if (chosen.length === 0) return { problem: words.needsSport };
  return form.has('rules') ? { sports: chosen } : { problem: words.needsRules };
}

/** With what `form` held, so that nothing is lost when the page comes back. */
export function joinFields(
  language: Language,
  form: URLSearchParams,
  { sports: withCourts, ratings }: Opened,
  needed?: Sport,
) {
  const words = joinWords[language];
  const levelOf = (sport: Sport) =>
    html`<div>
      <label for="${sport}">${words.level(sportName(sport))}</label>
      <select id="${sport}" name="${sport}" ${sport === needed && 'required'}>
        <option value="">${sport === needed ? words.chooseLevel : words.notPlayed}</option>
        ${selfLevels.map(
          (level) =>
            html`<option value="${level}" ${String(level) === form.get(sport) && 'selected'}>
              ${words.levels[level - 1]}
            </option>`,
        )}
      </select>
    </div>`;
  /** A rating on the club's list sets the level, so all that is left to ask is whether they play. */
  function fieldOf(sport: Sport) {
    const known = formatsOf(sport).flatMap((format) => ratings[listRatingOf(sport, format)] ?? []);
    if (known.length === 0) return levelOf(sport);
    const rating = [...new Set(known.map(Math.floor))].join('/');
    const isTicked = form.size === 0 || form.has(sport);
    return html`<label class="tick">
      <input type="checkbox" name="${sport}" value="${AVERAGE_LEVEL}" ${isTicked && 'checked'} />
      ${words.playsAt(sportName(sport), rating)}
    </label>`;
  }
  const offered = sports.filter((sport) => withCourts.length === 0 || withCourts.includes(sport));
  const inOrder = [...new Set([needed ?? [], offered].flat())];
  return html`<div class="card">${inOrder.map(fieldOf)}</div>
    <div class="card">
      <label class="tick">
        <input type="checkbox" name="rules" required ${form.has('rules') && 'checked'} />
        ${words.acceptRules}
      </label>
      <p class="links">
        <a href="/house-rules" target="_blank">${words.rules}</a>
        <a href="/privacy" target="_blank">${words.privacy}</a>
      </p>
    </div>`;
}
