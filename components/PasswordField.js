import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import TextField from './TextField';

export default function PasswordField(fieldProps) {
  const { t } = useTranslation('common');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      direction="ltr"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('password.hide') : t('password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
