import type { ReactNode } from 'react';
import type { Query } from '@/client/query';
import { Badge } from '@/ui/badge';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';

type Props<Plan> = {
  title: string;
  query: Query<Plan>;
  status: { label: string; good: boolean } | undefined;
  footer?: ReactNode;
  children: (plan: Plan) => ReactNode;
};

/** One thing from the Agenda on a screen of its own: a challenge, an open game or a match. */
export function PlanScreen<Plan>({ title, query, status, footer, children }: Props<Plan>) {
  const badge = status && <Badge tone={status.good ? 'good' : 'neutral'} label={status.label} />;
  return (
    <Screen title={title} back="/agenda" onRefresh={query.refresh} action={badge} footer={footer}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
