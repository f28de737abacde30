import type { Person } from '@clubmatch/contract/fields';
import type { Sport } from '@clubmatch/domain/sports';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { usePartner } from './queries';
import { useRanking } from '../ratings/queries';

const MOST_SHOWN = 6;

type Props = { sport: Sport; value: Person | undefined; onChange: (partner?: Person) => void };

/** Whom to bring to one game of doubles: one's duo partner, any other clubmate, or nobody. */
export function PartnerChoice({ sport, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const usual = usePartner(sport, 'doubles');
  function choose(partner: Person) {
    setChoosing(false);
    onChange(partner);
  }
  return (
    <Row>
      {value ? (
        <Chip
          selected
          label={t('duos.withPartner', { name: format.firstName(value) })}
          onPress={() => onChange()}
        />
      ) : (
        <Chip icon={UserPlus} label={t('duos.bringPartner')} onPress={() => setChoosing(true)} />
      )}
      <Sheet title={t('duos.bringPartner')} open={choosing} onClose={() => setChoosing(false)}>
        <Clubmates sport={sport} usual={usual} onChoose={choose} />
      </Sheet>
    </Row>
  );
}

type ClubmatesProps = { sport: Sport; usual?: Person; onChoose: (partner: Person) => void };

function Clubmates({ sport, usual, onChoose }: ClubmatesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [search, setSearch] = useState('');
  const query = useRanking({ sport, ranking: 'doubles', search: search.trim() });
  const first = usual && !search ? [usual] : [];
  const others = (query.items ?? [])
    .flatMap(({ players }) => players)
    .filter(({ id }) => id !== me.id && id !== first[0]?.id);
  const shown = [...first, ...others].slice(0, MOST_SHOWN);
  return (
    <>
      <SearchField label={t('duos.searchPartner')} value={search} onChangeText={setSearch} />
      <Loaded query={query}>
        {() =>
          shown.length === 0 ? (
            <Text color="muted">{t('duos.noPartnerNamed')}</Text>
          ) : (
            <RowGroup>
              {shown.map((person) => (
                <ListRow
                  key={person.id}
                  leading={<Avatar person={person} size={36} />}
                  title={format.name(person)}
                  onPress={() => onChoose(person)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </>
  );
}
