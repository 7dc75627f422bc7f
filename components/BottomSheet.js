import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/tokens';
import Button from './Button';
import Portal from './Portal';
import SheetBody from './SheetBody';
import SheetFrame from './SheetFrame';
import Text from './Text';

/** `children` are mounted only while the sheet is open and its screen is focused. */
export default function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  closeLabel,
  hasCloseButton = true,
  footer,
  isScrollable = true,
  isTall = false,
  children,
}) {
  const { t } = useTranslation('common');
  const isVisible = useIsFocused() && isOpen;

  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {hasCloseButton && (
          <Button variant="link" label={closeLabel ?? t('actions.close')} onPress={onClose} />
        )}
      </View>
      {Boolean(subtitle) && (
        <Text variant="secondary" color="secondaryText" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <Portal>
      <SheetFrame label={title} header={header} isTall={isTall} onClose={onClose}>
        {isScrollable ? <SheetBody hasFooter={Boolean(footer)}>{children}</SheetBody> : children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 6, paddingHorizontal: SPACING.screen },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
  subtitle: { marginBottom: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.screen, paddingTop: SPACING.md },
});
