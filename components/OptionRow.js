import Icon from './Icon';
import Row from './Row';

export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      titleWeight={isSelected ? 'semibold' : 'regular'}
      trailing={isSelected && <Icon name="checkmark-circle" size={22} color="link" />}
      {...rowProps}
    />
  );
}
