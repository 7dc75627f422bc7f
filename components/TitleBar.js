import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../constants/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

export default function TitleBar({
  title,
  titleDirection,
  titleHint,
  onTitlePress,
  subtitle,
  isLarge,
  hasBackButton,
  onBack,
  actions,
}) {
  const titles = (
    <>
      {Boolean(title) && (
        <Text
          role="heading"
          variant={isLarge ? 'title' : 'heading'}
          color="onHeader"
          direction={titleDirection}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      )}
      {Boolean(subtitle) && (
        <View style={styles.subtitleRow}>
          <Text
            variant="secondary"
            style={styles.subtitle}
            color="onHeaderSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
          {onTitlePress && <Icon name="chevron-forward" size={14} color="onHeaderSecondary" />}
        </View>
      )}
    </>
  );

  return (
    <View style={styles.bar}>
      {hasBackButton && <BackButton onPress={onBack} />}
      {onTitlePress ? (
        <Touchable accessibilityHint={titleHint} onPress={onTitlePress} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

function BackButton({ onPress }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  return (
    <IconButton
      variant="header"
      icon="chevron-back"
      label={t('actions.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardGap,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  subtitle: { flexShrink: 1 },
});
