import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/tokens';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMemberships } from '../../hooks/useMemberships';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import { selectWorkspace, useWorkspaceStore } from '../../store/workspaceStore';
import SignOutRowGroup from './security/SignOutRowGroup';
import WorkspaceCard from './WorkspaceCard';

export default function WorkspacePickerScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { workspaceId: activeWorkspaceId, isAccessLost } = useWorkspaceStore();
  const membershipsQuery = useMemberships({ refetchOnMount: 'always' });
  const { data: user } = useCurrentUser();
  const unreadCounts = useUnreadCounts();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const isSwitching = activeWorkspaceId !== null;

  function renderWorkspace({ item: membership }) {
    const { workspaceId } = membership;
    const isActive = workspaceId === activeWorkspaceId;
    return (
      <WorkspaceCard
        membership={membership}
        unreadCount={unreadCounts[workspaceId]}
        isActive={isActive}
        // A switch clears the cached lists, which are all that an offline app can show.
        isDisabled={isOffline && isSwitching && !isActive}
        onPress={() =>
          isActive ? navigation.popTo('Tabs', { screen: 'Inbox' }) : selectWorkspace(workspaceId)
        }
      />
    );
  }

  return (
    <Screen
      variant={isSwitching ? 'compact' : 'large'}
      title={isSwitching ? t('workspace.switchTitle') : t('workspace.chooseTitle')}
      subtitle={user?.email}
    >
      <QueryList
        query={membershipsQuery}
        keyExtractor={(membership) => membership.workspaceId}
        renderItem={renderWorkspace}
        header={isAccessLost && <Notice variant="warning" message={t('workspace.accessLost')} />}
        emptyState={
          <EmptyState
            icon="business-outline"
            title={t('workspace.empty.title')}
            message={t('workspace.empty.message')}
            action={{
              label: t('workspace.empty.action'),
              onPress: () => membershipsQuery.refetch(),
            }}
          />
        }
      />
      {!isSwitching && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          <SignOutRowGroup />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.screen },
});
