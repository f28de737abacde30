import type { ComponentProps } from 'react';
import type { Query } from '@/client/query';
import { Screen } from './screen';
import { Loaded } from './states';

type Props = ComponentProps<typeof Screen> & { query: Query<unknown> };

/** Shown in place of a form until the data that fills it has loaded, or says why that failed. */
export function PendingScreen({ query, ...frame }: Props) {
  return (
    <Screen {...frame}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
