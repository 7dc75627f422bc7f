import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Dot from '../../../components/Dot';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { MAX_CAPACITY_CAP, MIN_CAPACITY_CAP } from '../../../constants/chats';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { useImmediateSave } from './useImmediateSave';

export default function AgentCapacityRow({ agent, isDisabled }) {
  const { t } = useTranslation('chats');
  const { formatNumber } = useFormatters();
  const joinDetails = useJoinDetails();
  const { pendingChanges, saveChanges } = useImmediateSave();
  const { userId, displayName: name, online, activeChatCount } = agent;
  const { capacityCap } = pendingChanges?.agents[0] ?? agent;

  function changeCapacityCap(step) {
    saveChanges({ agents: [{ userId, capacityCap: capacityCap + step }] });
  }

  return (
    <Row
      leading={<Dot color={online ? 'success' : 'inputBorder'} />}
      title={name}
      titleDirection="content"
      subtitle={joinDetails([
        online ? t('availability.online') : t('availability.away'),
        t('routing.capacity.load', { activeChatCount, capacityCap }),
      ])}
      trailing={
        <View
          role="group"
          aria-label={t('routing.capacity.label', { name })}
          style={styles.stepper}
        >
          <IconButton
            variant="muted"
            icon="remove"
            label={t('routing.capacity.decrease', { name })}
            isDisabled={isDisabled || capacityCap <= MIN_CAPACITY_CAP}
            onPress={() => changeCapacityCap(-1)}
          />
          <Text aria-live="polite" weight="bold" align="center" style={styles.value}>
            {formatNumber(capacityCap)}
          </Text>
          <IconButton
            variant="muted"
            icon="add"
            label={t('routing.capacity.increase', { name })}
            isDisabled={isDisabled || capacityCap >= MAX_CAPACITY_CAP}
            onPress={() => changeCapacityCap(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  value: { minWidth: 32 },
});
