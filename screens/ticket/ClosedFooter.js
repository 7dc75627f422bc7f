import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Row from '../../components/Row';
import ComposerFrame from '../../components/thread/ComposerFrame';
import { SPACING } from '../../constants/tokens';
import { useHasDraft } from '../../hooks/useHasDraft';
import { useIsOffline } from '../../hooks/useIsOffline';
import UnsentDraft from './UnsentDraft';

export default function ClosedFooter({ ticket }) {
  const { t } = useTranslation('ticket');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasDraft = useHasDraft(ticket.id);

  return (
    <ComposerFrame style={styles.footer}>
      <Row
        icon="lock-closed-outline"
        tone="neutral"
        title={t('closed.title')}
        subtitle={t('closed.message')}
      />
      {hasDraft && <UnsentDraft ticketId={ticket.id} />}
      <Button
        variant="accent"
        icon="add"
        label={t('closed.followUp')}
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('NewTicket', {
            customerId: ticket.requesterId,
            followUpTicketId: ticket.id,
          })
        }
      />
    </ComposerFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs },
});
