import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { space, touchTarget } from '@/ui/theme';

/** The pages that need no sign-in. */
export function PageLinks() {
  const { t } = useTranslation();
  const link = (label: string, href: Href) => (
    <Press role="link" onPress={() => router.push(href)} style={styles.link}>
      <Text variant="tag" color="muted" style={styles.words}>
        {label}
      </Text>
    </Press>
  );
  return (
    <Row wrap justify="center" gap="none">
      {link(t('safety.rules.title'), '/house-rules')}
      {link(t('safety.privacy.title'), '/privacy')}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: touchTarget, paddingHorizontal: space.sm, justifyContent: 'center' },
  words: { textDecorationLine: 'underline' },
});
