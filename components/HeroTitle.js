import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import Logo from './Logo';
import Text from './Text';

export default function HeroTitle({ title, subtitle }) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.hero, !isShortWindow && styles.tallHero]}>
      <Logo />
      <Text role="heading" variant="title" color="onHeader" style={styles.title}>
        {title}
      </Text>
      {Boolean(subtitle) && <Text color="onHeaderSecondary">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6, padding: SPACING.sm },
  tallHero: { paddingTop: 44, paddingBottom: 20 },
  title: { marginTop: SPACING.md },
});
