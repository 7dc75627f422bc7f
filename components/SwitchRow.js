import Row from './Row';
import SwitchTrack from './SwitchTrack';

export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack isOn={value} />}
      {...rowProps}
    />
  );
}
