import type { GroupDate } from '@clubmatch/contract/groups';
import type { GroupAnswer } from '@clubmatch/domain/groups';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/ui/badge';
import { confirm } from '@/ui/confirm';
import type { Glyph } from '@/ui/icon';
import { useAnswer } from './queries';

export const answerLooks: Record<GroupAnswer, { glyph: Glyph; tone: Tone }> = {
  in: { glyph: Check, tone: 'good' },
  playing: { glyph: CheckCheck, tone: 'good' },
  sittingOut: { glyph: Armchair, tone: 'caution' },
  unanswered: { glyph: Ellipsis, tone: 'neutral' },
  out: { glyph: X, tone: 'danger' },
  away: { glyph: TreePalm, tone: 'neutral' },
  elsewhere: { glyph: ArrowLeftRight, tone: 'neutral' },
};

export const countIn = ({ answers }: GroupDate) =>
  answers.filter(({ answer }) => answer === 'in' || answer === 'playing').length;

/** Says in or out. Giving up a place that one has cannot be undone, so that asks first. */
export function useSayAnswer() {
  const { t } = useTranslation();
  const action = useAnswer();
  async function say({ id, mine }: GroupDate, answer: 'in' | 'out') {
    const question = {
      title: t('groups.giveUpTitle'),
      message: t('groups.giveUpMessage'),
      confirmLabel: t('groups.giveUp'),
      cancelLabel: t('groups.keep'),
      danger: true,
    };
    if (mine !== 'playing' || (await confirm(question))) await action.attempt({ id, answer });
  }
  return { ...action, say };
}
