import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../components/Badge';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';

// Five labels share the width. At larger font sizes iOS shows the label on a long press.
const MAX_LABEL_FONT_SCALE = 1.2;

export default function TabButton({ icon, label, badgeCount, isSelected, onPress }) {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? t('tabs.labelWithBadge', { label, count: badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <View style={styles.badgeFrame}>
          <Badge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: SPACING.xs },
    // Wider than the icon, so that "99+" does not wrap.
    badgeFrame: { position: 'absolute', top: -4, start: 16, width: 44, alignItems: 'flex-start' },
    underline: { width: 20, height: 3, borderRadius: RADIUS.round },
    selectedUnderline: { backgroundColor: colors.accent },
  });
