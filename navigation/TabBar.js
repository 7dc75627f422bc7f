import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeProvider';
import { useChatsBadgeCount } from '../hooks/useChatsBadgeCount';
import { useInboxBadgeCount } from '../hooks/useUnreadCounts';
import TabButton from './TabButton';
import { TABS } from './tabs';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const badgeCounts = { Inbox: useInboxBadgeCount(), Chats: useChatsBadgeCount() };

  function selectTab(route) {
    // useScrollToTop listens to tabPress.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }, index) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(labelKey)}
          badgeCount={badgeCounts[name]}
          isSelected={index === state.index}
          onPress={() => selectTab(state.routes[index])}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tabBar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
