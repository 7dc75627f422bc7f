import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { getInitials } from '../utils/initials';
import Icon from './Icon';
import Text from './Text';

const AVATAR_TONES = ['violet', 'teal', 'orange', 'green', 'blue', 'amber'];

/** Shows the initials of `name`, or a person icon without one. Equal `colorKey` values get the same tone. */
export default function Avatar({
  name,
  size = 40,
  colorKey = name,
  tone = selectTone(colorKey ?? ''),
}) {
  const { tones } = useTheme();
  const initials = getInitials(name ?? '');
  const fontSize = Math.max(11, Math.round(size * 0.35));

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      {initials ? (
        <Text
          weight="bold"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={Math.round(size * 0.42)} tone={tone} />
      )}
    </View>
  );
}

function selectTone(colorKey) {
  const checksum = [...colorKey].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
