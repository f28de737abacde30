import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { isRefusal, isUnreachable } from '@/client/failure';
import type { Query } from '@/client/query';
import { describeFailure } from '@/i18n/failures';
import { goBack } from './back';
import type { Action } from './banner';
import { Button } from './button';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const { line } = useColors();
  const bar = (width: DimensionValue, height: number) => (
    <View style={{ width, height, borderRadius: radius.pill, backgroundColor: line }} />
  );
  return (
    <Column accessible role="progressbar" aria-label={t('app.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            {bar(44, 44)}
            <Column gap="sm" grow>
              {bar('55%', 14)}
              {bar('35%', 10)}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

type EmptyProps = { icon: Glyph; title: string; message?: string; action?: Action };

export function EmptyState({ icon, title, message, action }: EmptyProps) {
  const colors = useColors();
  return (
    <Column align="center" style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: colors.goodFill }]}>
        <Icon glyph={icon} size={28} color="good" />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const action = isRefusal(error, 'not_found')
    ? { label: t('app.goBack'), onPress: goBack }
    : { label: t('app.retry'), onPress: onRetry };
  return isUnreachable(error) ? (
    <EmptyState
      icon={WifiOff}
      title={t('offline.nothingSaved')}
      message={t('offline.nothingSavedHint')}
      action={action}
    />
  ) : (
    <EmptyState icon={CircleAlert} title={describeFailure(error)} action={action} />
  );
}

type LoadedProps<Data> = {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, or why there is none yet. */
export function Loaded<Data>({ query, skeleton = <Skeleton />, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : skeleton;
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { padding: 18, borderRadius: radius.pill },
  words: { maxWidth: 360, width: '100%', marginBottom: space.xs },
});
