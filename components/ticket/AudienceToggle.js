import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import SegmentedControl from '../SegmentedControl';
import Text from '../Text';

/** The Public / Note choice, beside a line that says who will read the message. */
export default function AudienceToggle({ isInternal, onChange, recipientName }) {
  const { t } = useTranslation('inbox');
  const options = [
    { value: 'public', label: t('audience.public') },
    { value: 'note', label: t('audience.note') },
  ];
  const publicHint = recipientName
    ? t('audience.recipient', { name: recipientName })
    : t('audience.publicHint');

  return (
    <View style={styles.row}>
      <SegmentedControl
        variant="surface"
        label={t('audience.label')}
        options={options}
        value={isInternal ? 'note' : 'public'}
        onChange={(audience) => onChange(audience === 'note')}
        style={styles.control}
      />
      <Text
        variant="secondary"
        color={isInternal ? 'warning' : 'secondaryText'}
        numberOfLines={2}
        style={styles.hint}
      >
        {isInternal ? t('audience.noteHint') : publicHint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  control: { minWidth: 140, maxWidth: '75%' },
  hint: { flex: 1 },
});
