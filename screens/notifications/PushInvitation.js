import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { SPACING } from '../../constants/tokens';
import { usePushPermission } from '../../hooks/usePushPermission';
import { dismissPushInvitation } from '../../store/pushInvitationStore';

/** Explains pushes before the system's prompt, which a phone shows only once. */
export default function PushInvitation() {
  const { t } = useTranslation('notifications');
  const { requestPermission } = usePushPermission();

  return (
    <Card style={styles.card}>
      <Row
        icon="notifications"
        tone="violet"
        title={t('permission.invitationTitle')}
        subtitle={t('permission.invitationMessage')}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          label={t('permission.notNow')}
          onPress={dismissPushInvitation}
          style={styles.action}
        />
        <Button
          size="small"
          label={t('permission.allow')}
          onPress={requestPermission}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
