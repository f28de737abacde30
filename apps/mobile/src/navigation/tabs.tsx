import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Count } from '@/ui/badge';
import { scaleToFit } from '@/ui/fit';
import { Icon } from '@/ui/icon';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, space, useColors, useIsWide, useTextScale } from '@/ui/theme';

const tabs = [
  { name: 'find', icon: Search },
  { name: 'agenda', icon: CalendarDays },
  { name: 'ranking', icon: Trophy },
  { name: 'feed', icon: Activity },
  { name: 'profile', icon: User },
] as const;

const LABEL_SIZE = 11;
const MAX_LABEL_SCALE = 1.3;

type Badges = Partial<Record<(typeof tabs)[number]['name'], number>>;

export function HomeTabs({ badges = {} }: { badges?: Badges }) {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  const sceneStyle = { backgroundColor: useColors().background };
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle }}
      tabBar={(props) => <TabBar {...props} badges={badges} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets, badges }: BottomTabBarProps & { badges: Badges }) {
  const { t } = useTranslation();
  const colors = useColors();
  const rail = useIsWide();
  const labels = tabs.map(({ name }) => t(`tabs.${name}`)).join(' ');
  const room = useWindowDimensions().width / tabs.length;
  const scale = scaleToFit(labels, LABEL_SIZE, room, Math.min(useTextScale(), MAX_LABEL_SCALE));
  const edges = rail
    ? [styles.rail, { paddingTop: insets.top + space.lg, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }];
  return (
    <View
      role="tablist"
      style={[edges, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          selected={state.routes[state.index]?.name === tab.name}
          waiting={badges[tab.name] ?? 0}
          labelSize={LABEL_SIZE * scale}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: (typeof tabs)[number];
  selected: boolean;
  waiting: number;
  labelSize: number;
};

/** The navigator draws the bar twice for each switch, which changes only two of its buttons. */
const TabButton = memo(function TabButton(props: TabButtonProps) {
  const { tab, selected, waiting, labelSize, navigation } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const rail = useIsWide();
  const label = t(`tabs.${tab.name}`);
  return (
    <Press
      role="tab"
      aria-selected={selected}
      aria-label={waiting > 0 ? `${label}, ${waiting}` : label}
      onPress={() => navigation.navigate(tab.name)}
      style={[styles.tab, !rail && { flex: 1 }]}
    >
      <View style={[styles.pill, { backgroundColor: selected ? colors.accent : colors.card }]}>
        <Icon glyph={tab.icon} size={22} color={selected ? 'onAccent' : 'muted'} />
        <View style={styles.count}>
          <Count value={waiting} />
        </View>
      </View>
      <Text
        variant="tag"
        color={selected ? 'primary' : 'muted'}
        allowFontScaling={false}
        style={{ fontSize: labelSize }}
      >
        {label}
      </Text>
    </Press>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { minWidth: 96, borderRightWidth: 1, gap: space.md },
  tab: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: 2,
    borderRadius: radius.button,
  },
  pill: {
    width: 54,
    maxWidth: '100%',
    height: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: -5, left: '57%' },
});
