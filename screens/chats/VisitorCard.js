import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { SPACING } from '../../constants/tokens';
import { useStartChat } from '../../hooks/useChatMutations';
import { useCurrentUserId } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { getPagePath } from '../../utils/chats';
import { useElapsedTime } from './useElapsedTime';
import { useOpenChat } from './useOpenChat';

const MINUTE_MS = 60_000;

function VisitorCard({ visitor }) {
  const { t } = useTranslation('chats');
  const { formatCountry } = useFormatters();
  const joinDetails = useJoinDetails();
  const title = joinDetails([
    visitor.name || visitor.email || t('visitor.anonymous'),
    formatCountry(visitor.country),
  ]);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Avatar name={visitor.name} colorKey={visitor.id} />
      <View accessible style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText" direction="ltr" numberOfLines={1}>
          {getPagePath(visitor.pageUrl)}
        </Text>
        <TimeOnSite arrivedAt={visitor.arrivedAt} />
      </View>
      <View style={styles.action}>
        <VisitorAction visitor={visitor} />
      </View>
    </Card>
  );
}

function TimeOnSite({ arrivedAt }) {
  const { formatShortDuration } = useFormatters();
  const label = useElapsedTime(arrivedAt, (elapsedMs) =>
    (elapsedMs < MINUTE_MS ? [elapsedMs] : [elapsedMs, elapsedMs % MINUTE_MS])
      .map(formatShortDuration)
      .join(' '),
  );

  return (
    <View style={styles.time}>
      <Icon name="time-outline" size={13} />
      <Text variant="secondary" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

function VisitorAction({ visitor: { id, chatId, chatAgentId } }) {
  const { t } = useTranslation('chats');
  const userId = useCurrentUserId();
  const isOffline = useIsOffline();
  const openChat = useOpenChat();
  const mutation = useStartChat(openChat);

  if (chatAgentId && chatAgentId !== userId) {
    return <Chip icon="chatbubble-outline" label={t('visitors.inChat')} />;
  }
  if (chatId) {
    return (
      <Button
        size="small"
        label={t('visitors.openChat')}
        onPress={() => openChat({ id: chatId })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('visitors.startChat')}
      isLoading={mutation.isPending}
      isDisabled={isOffline}
      onPress={() => mutation.mutate(id)}
    />
  );
}

export default memo(VisitorCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardGap,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  action: { maxWidth: '38%' },
});
