import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import { SPACING } from '../../constants/tokens';
import { useSessionStore } from '../../store/sessionStore';
import { isolateLtr } from '../../utils/bidi';

const TOPICS = [
  { name: 'server', icon: 'server-outline', tone: 'blue' },
  { name: 'collection', icon: 'document-text-outline', tone: 'violet' },
  { name: 'device', icon: 'phone-portrait-outline', tone: 'green' },
  { name: 'crashReports', icon: 'bug-outline', tone: 'amber' },
];

export default function PrivacyScreen() {
  const { t } = useTranslation('settings');
  const serverUrl = useSessionStore((state) => state.serverUrl);

  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        {TOPICS.map(({ name, icon, tone }) => (
          <Card key={name} style={styles.topic}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.texts}>
              <Text role="heading" aria-level={2} weight="semibold">
                {t(`privacy.topics.${name}.title`)}
              </Text>
              <Text color="secondaryText">
                {t(`privacy.topics.${name}.message`, { serverUrl: isolateLtr(serverUrl) })}
              </Text>
            </View>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
