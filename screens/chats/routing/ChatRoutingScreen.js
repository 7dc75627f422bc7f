import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueryView from '../../../components/QueryView';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import Text from '../../../components/Text';
import { useChatRouting } from '../../../hooks/useChatRouting';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useActiveMembership } from '../../../hooks/useMemberships';
import AgentCapacityRow from './AgentCapacityRow';
import TimeZoneRow from './TimeZoneRow';
import WorkingHoursGroup from './WorkingHoursGroup';

export default function ChatRoutingScreen() {
  const { t } = useTranslation('chats');
  const query = useChatRouting();
  const isOffline = useIsOffline();
  const membership = useActiveMembership();

  return (
    <Screen title={t('routing.title')} subtitle={membership?.workspaceName}>
      <QueryView query={query}>
        {({ timezone, workingHours, agents }) => (
          <ScrollBody>
            <SectionHeader title={t('routing.hours.title')} hint={t('routing.hours.hint')} />
            <RowGroup>
              <TimeZoneRow timeZone={timezone} isDisabled={isOffline} />
            </RowGroup>
            <WorkingHoursGroup workingHours={workingHours} isDisabled={isOffline} />
            <SectionHeader title={t('routing.capacity.title')} hint={t('routing.capacity.hint')} />
            <RowGroup>
              {agents.map((agent) => (
                <AgentCapacityRow key={agent.userId} agent={agent} isDisabled={isOffline} />
              ))}
            </RowGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function SectionHeader({ title, hint }) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <Text variant="secondary" color="secondaryText" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 2, marginHorizontal: 2 },
});
