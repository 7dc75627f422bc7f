import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import { useServices } from '../../../context/ServicesProvider';
import { useConvertChat } from '../../../hooks/useChatMutations';
import { useCustomerRules } from '../../../hooks/useCustomerRules';
import { getErrorMessage } from '../../../i18n/errorMessage';

/** Open while mounted, so that each opening starts from the visitor's current details. */
export default function ConvertChatSheet({ chat, onClose }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const rules = useCustomerRules();
  const { name, email } = chat.visitor;
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { name, email },
  });
  const mutation = useConvertChat(({ ticketId }) => {
    haptics.playLightImpact();
    onClose();
    // The agent can leave the chat before the response arrives.
    if (navigation.isFocused()) {
      navigation.replace('Ticket', { ticketId });
    }
  });

  function showFieldError(error) {
    if (error.field) {
      setError(
        error.field,
        { message: getErrorMessage(error, 'customers') },
        { shouldFocus: true },
      );
    }
  }

  const submitForm = handleSubmit((requester) =>
    mutation.mutate(
      { chatId: chat.id, name: requester.name.trim(), email: requester.email.trim() },
      { onError: showFieldError },
    ),
  );

  return (
    <FormSheet
      isOpen
      isDirty={formState.isDirty}
      onClose={onClose}
      title={t('convert.title')}
      footer={
        <>
          {!mutation.error?.field && <ErrorNotice error={mutation.error} />}
          <Button label={t('convert.action')} isLoading={mutation.isPending} onPress={submitForm} />
        </>
      }
    >
      <Text color="secondaryText">{t('convert.message')}</Text>
      <FormField
        control={control}
        name="name"
        rules={rules.name}
        label={t('customers:fields.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        rules={rules.email}
        label={t('customers:fields.email')}
        icon="mail-outline"
        direction="ltr"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
