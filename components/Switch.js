import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/tokens';
import SwitchTrack from './SwitchTrack';
import Touchable from './Touchable';

export default function Switch({ label, value, onValueChange, isDisabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
