import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Text from '../../components/Text';
import { SPACING } from '../../constants/tokens';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { useActiveMembership } from '../../hooks/useMemberships';

export default function ProfileSummary() {
  const { t } = useTranslation('settings');
  const joinDetails = useJoinDetails();
  const { data: user } = useCurrentUser();
  const membership = useActiveMembership();

  return (
    <View style={styles.profile}>
      <Avatar name={user?.displayName} size={48} tone="teal" />
      <View style={styles.details}>
        <Text weight="semibold" color="onHeader" direction="content" numberOfLines={1}>
          {user?.displayName}
        </Text>
        <Text variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
          {joinDetails([user?.email, membership && t(`roles.${membership.role}`)])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
});
