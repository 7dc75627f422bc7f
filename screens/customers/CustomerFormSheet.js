import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/FormField';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import { useServices } from '../../context/ServicesProvider';
import { useCustomerRules } from '../../hooks/useCustomerRules';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCustomerForm } from './useCustomerForm';

const FIELDS = [
  { name: 'name', nextName: 'email', icon: 'person-outline', autoCapitalize: 'words' },
  {
    name: 'email',
    nextName: 'organization',
    icon: 'mail-outline',
    direction: 'ltr',
    inputMode: 'email',
    autoCapitalize: 'none',
  },
  { name: 'organization', nextName: 'phone', icon: 'business-outline', isOptional: true },
  { name: 'phone', icon: 'call-outline', direction: 'ltr', inputMode: 'tel', isOptional: true },
];

/** Open while mounted, so that each opening starts a new form. */
export default function CustomerFormSheet({ customer, searchQuery, onSaved, onClose }) {
  const { t } = useTranslation('customers');
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const rules = useCustomerRules();
  const form = useCustomerForm({ customer, searchQuery, onSuccess: finishForm });

  function finishForm(savedCustomer) {
    haptics.playLightImpact();
    onClose();
    onSaved?.(savedCustomer);
  }

  return (
    <FormSheet
      isOpen
      isDirty={form.isDirty}
      onClose={onClose}
      title={customer ? t('form.editTitle') : t('form.addTitle')}
      footer={
        <>
          {isOffline ? <OfflineNotice /> : <ErrorNotice error={form.formError} />}
          <Button
            label={t('common:actions.save')}
            isLoading={form.isSaving}
            isDisabled={isOffline || (Boolean(customer) && !form.isDirty)}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {!customer && form.duplicateCustomer && (
        <Notice
          message={t('form.duplicate', { name: form.duplicateCustomer.name })}
          action={{
            label: t('form.useExisting'),
            onPress: () => finishForm(form.duplicateCustomer),
          }}
        />
      )}
      {FIELDS.map(({ name, nextName, isOptional, ...inputProps }) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          rules={rules[name]}
          label={t(`fields.${name}`)}
          placeholder={isOptional ? t('form.optional') : undefined}
          autoCorrect={false}
          enterKeyHint={nextName ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={() => (nextName ? form.setFocus(nextName) : Keyboard.dismiss())}
          {...inputProps}
        />
      ))}
    </FormSheet>
  );
}
