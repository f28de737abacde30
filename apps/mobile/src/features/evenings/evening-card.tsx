import type { Evening } from '@clubmatch/contract/evenings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { openEvening, useSignUp } from './sign-up';
import { isOn } from './stages';
import { useEveningLine } from './words';

function OwnState({ evening: { mine } }: { evening: Evening }) {
  const { t } = useTranslation();
  if (!mine) return null;
  const tone = mine === 'waiting' ? 'caution' : mine === 'left' ? 'neutral' : 'good';
  return <Badge tone={tone} label={t(`evenings.mine.${mine}`)} />;
}

/** With `linked` it stands in a list, names the evening, and leads to it. */
export function EveningCard({ evening, linked }: { evening: Evening; linked?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const line = useEveningLine(evening);
  const signUp = useSignUp(evening);
  const { id, name, signedUp, places, waiting, mine, round, barred } = evening;
  const runsIt = evening.actions.includes('runNight') && !mine;
  const turnout = [
    t('evenings.turnout', { signedUp, places: Math.max(places, signedUp) }),
    ...(waiting > 0 ? [t('games.waiting', { count: waiting })] : []),
  ];
  return (
    <Card testID="evening">
      <ListRow
        prominent
        title={linked ? name : format.span(evening)}
        subtitle={linked ? `${format.span(evening)}\n${line}` : line}
        onPress={linked ? () => openEvening(id) : undefined}
      />
      {isOn(evening) && (
        <>
          <Row wrap>
            {round > 0 && <Badge tone="accent" label={t('evenings.round', { number: round })} />}
            <OwnState evening={evening} />
            <Text variant="caption">{turnout.join(' · ')}</Text>
          </Row>
          {!mine && barred && <Text variant="caption">{t(`evenings.barred.${barred}`)}</Text>}
          {signUp && (
            <>
              <OfflineNote action={signUp} />
              <Button
                variant={signUp.way === 'wait' || runsIt ? 'secondary' : 'primary'}
                label={signUp.label}
                busy={signUp.busy}
                disabled={signUp.blocked}
                onPress={signUp.press}
              />
            </>
          )}
        </>
      )}
    </Card>
  );
}

/** An evening in one line, under its name or, among the dates of one series, under its date. */
export function EveningRow({ evening, named = true }: { evening: Evening; named?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const signUp = useSignUp(evening);
  const { id, name, start, status, round, signedUp, places } = evening;
  const when = round > 0 ? t('evenings.underWay', { number: round }) : format.moment(start);
  const turnout = t('evenings.turnout', { signedUp, places: Math.max(places, signedUp) });
  const state = status === 'cancelled' ? t('evenings.status.cancelled') : turnout;
  return (
    <Row wrap>
      <ListRow
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}
        title={named ? name : when}
        subtitle={named ? when : state}
        trailing={signUp || evening.mine ? null : undefined}
        onPress={() => openEvening(id)}
      />
      {signUp ? (
        <Chip
          label={signUp.label}
          aria-label={`${signUp.label}: ${name}, ${when}`}
          disabled={signUp.blocked || signUp.busy}
          onPress={signUp.press}
        />
      ) : (
        <OwnState evening={evening} />
      )}
    </Row>
  );
}
