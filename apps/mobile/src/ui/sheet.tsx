import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { FormScroll } from './form-scroll';
import { Column, Row } from './layout';
import { ModalSurface } from './modal-surface';
import { Overlays } from './overlays';
import { space, touchTarget } from './theme';
import { Title } from './title';

type Props = {
  title: string;
  /** Leave it out to render the sheet conditionally instead. */
  open?: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ title, open = true, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  // A tapped notification opens its screen over this one, but under any sheet that is left open.
  const focused = useIsFocused();
  if (!open || !focused) return null;
  return (
    <ModalSurface label={title} onClose={onClose}>
      <Row style={styles.head}>
        <Title text={title} level={2} inset={space.lg + 2 * space.sm + touchTarget} />
        <IconButton icon={X} label={t('app.close')} onPress={onClose} />
      </Row>
      <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
      <View>
        <Overlays />
      </View>
      {footer ? (
        <Column gap="sm" style={styles.content}>
          {footer}
        </Column>
      ) : null}
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
});
