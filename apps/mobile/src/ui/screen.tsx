import { useIsFocused, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { page } from '@/platform/page';
import { pressBack, useParentScreen } from './back';
import { IconButton } from './button';
import { FormScroll } from './form-scroll';
import { Column, Row } from './layout';
import { NewVersionBanner } from './new-version-banner';
import { OfflineBanner } from './offline-banner';
import { usePullToRefresh } from './pull-to-refresh';
import { space, useColors } from './theme';
import { Title } from './title';

type Props = {
  title: string;
  overline?: string;
  /** One of the five tabs: a large title and no way back. */
  tab?: boolean;
  /** Its parent, where Back leads when a link or a reload opened the screen; false for no Back. */
  back?: Href | false;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays under the title while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a List or Table does. */
  scroll?: boolean;
  /** Stops scrolling while a finger draws on the content. */
  holdStill?: boolean;
  /** Uses more of a laptop's width, for tables. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

const Frame = createContext<{ column: ViewStyle; bottom: number }>({ column: {}, bottom: 0 });

/** The centred column with its gutters, and the room to leave under scrolling content. */
export const useScreenFrame = () => use(Frame);

export function Screen(props: Props) {
  const { title, tab, header, footer, scroll = true, wide, onRefresh, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  useParentScreen(props.back || '/');
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) page.setTitle(`${title} · Clubmatch`);
  }, [focused, title]);

  const homeBar = tab ? 0 : insets.bottom;
  const bottom = space.xl + (footer ? 0 : homeBar);
  // A list draws its rows again when this changes.
  const frame = useMemo(
    () => ({ column: { ...styles.column, maxWidth: wide ? 1080 : 640 }, bottom }),
    [wide, bottom],
  );
  const { column } = frame;
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={footer ? -homeBar : 0}
      style={[styles.fill, { backgroundColor: colors.background }, edges, !focused && covered]}
    >
      <Column gap="sm" style={[column, styles.head]}>
        <TitleBar {...props} />
        <OfflineBanner />
        {tab && <NewVersionBanner />}
        {header}
      </Column>
      <Frame value={frame}>
        {scroll ? (
          <FormScroll
            tabIndex={0}
            scrollEnabled={!props.holdStill}
            refreshControl={onRefresh && <RefreshControl {...pull} tintColor={colors.muted} />}
            contentContainerStyle={[column, styles.content, { paddingBottom: bottom }]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </Frame>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.line }]}>
          <Column gap="sm" style={[column, { paddingBottom: space.md + homeBar }]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** What the Back button takes of the title bar, having moved into the gutter. */
const BACK_WIDTH = 36;

function TitleBar({ title, overline, tab, back, action }: Props) {
  const { t } = useTranslation();
  const hasBack = !tab && back !== false;
  return (
    <Row gap="xs" style={styles.titleBar}>
      {hasBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('app.back')}
          onPress={pressBack}
          style={styles.back}
        />
      )}
      <Title
        text={title}
        level={1}
        variant={tab ? 'display' : 'title'}
        overline={overline}
        inset={2 * space.lg + (hasBack ? BACK_WIDTH : 0)}
        action={action}
      />
    </Row>
  );
}

// A browser keeps the other tabs in the page, where the Tab key would wander into them.
const covered = Platform.select<object>({ web: { visibility: 'hidden' } });

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', marginHorizontal: 'auto', paddingHorizontal: space.lg },
  head: { paddingTop: space.lg, paddingBottom: space.xs },
  titleBar: { minHeight: 44 },
  back: { marginLeft: -10, marginRight: -2 },
  content: { flexGrow: 1, paddingTop: space.xs, gap: space.md },
  footer: { borderTopWidth: 1, paddingTop: space.md },
});
