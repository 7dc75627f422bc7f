import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import ErrorNotice from '../../components/ErrorNotice';
import FormBody from '../../components/FormBody';
import FormField from '../../components/FormField';
import OfflineNotice from '../../components/OfflineNotice';
import AudienceToggle from '../../components/ticket/AudienceToggle';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '../../constants/tickets';
import { useServices } from '../../context/ServicesProvider';
import { useTheme } from '../../context/ThemeProvider';
import { useCreateTicket } from '../../hooks/useCreateTicket';
import { useCurrentUserId } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsUploading } from '../../hooks/useIsUploading';
import { useTextRules } from '../../hooks/useTextRules';
import { hasMessageContent } from '../../utils/drafts';
import { showErrorToast } from '../../utils/toast';
import CustomerField from '../customers/CustomerField';
import FollowUpFiles from './FollowUpFiles';
import NewTicketProperties from './NewTicketProperties';

export default function NewTicketForm({ requester = null, closedTicket }) {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const createRules = useTextRules();
  const creation = useCreateTicket(closedTicket?.id);
  // Empty, except in the follow-up of a ticket that closed with an unsent draft.
  const { draft } = useDraft(closedTicket?.id);
  const isUploading = useIsUploading(draft.files);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: {
      requester,
      subject: closedTicket?.subject ?? '',
      body: draft.body,
      // Call notes must not be emailed by accident.
      isInternal: hasMessageContent(draft) ? draft.isInternal : true,
      priority: closedTicket?.priority ?? 'normal',
      assigneeId: useCurrentUserId(),
      groupId: closedTicket?.groupId ?? null,
      tags: closedTicket?.tags ?? [],
    },
  });
  const { field: requesterField, fieldState: requesterState } = useController({
    control,
    name: 'requester',
    rules: { required: t('newTicket.requesterRequired') },
  });
  const { field: isInternalField } = useController({ control, name: 'isInternal' });
  const isInternal = isInternalField.value;

  function openTicket(ticket) {
    haptics.playLightImpact();
    navigation.replace('Ticket', { ticketId: ticket.id });
  }

  function submitTicket({ requester: { id: requesterId }, subject, body, ...fields }) {
    creation.mutate(
      { ...fields, requesterId, subject: subject.trim(), body: body.trim() },
      { onSuccess: openTicket },
    );
  }

  return (
    <FormBody
      footer={
        <>
          {isOffline ? <OfflineNotice /> : <ErrorNotice error={creation.error} namespace="inbox" />}
          <Button
            variant="accent"
            label={t('newTicket.submit')}
            isLoading={creation.isPending || isUploading}
            isDisabled={isOffline}
            onPress={handleSubmit(submitTicket, reportMissingRequester)}
          />
        </>
      }
    >
      <CustomerField
        label={t('newTicket.requester')}
        customer={requesterField.value}
        onChange={requesterField.onChange}
        error={requesterState.error?.message}
      />
      <FormField
        control={control}
        name="subject"
        label={t('newTicket.subject')}
        placeholder={t('newTicket.subjectPlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
        rules={createRules({
          maxLength: MAX_SUBJECT_LENGTH,
          requiredMessage: t('newTicket.subjectRequired'),
        })}
      />
      <FormField
        control={control}
        name="body"
        multiline
        label={t('newTicket.body')}
        toolbar={<AudienceToggle isInternal={isInternal} onChange={isInternalField.onChange} />}
        placeholder={isInternal ? t('newTicket.notePlaceholder') : t('newTicket.publicPlaceholder')}
        frameStyle={isInternal && { backgroundColor: colors.note }}
        rules={createRules({
          maxLength: MAX_BODY_LENGTH,
          requiredMessage: draft.files.length > 0 ? undefined : t('newTicket.bodyRequired'),
        })}
      />
      {closedTicket && <FollowUpFiles closedTicketId={closedTicket.id} files={draft.files} />}
      <NewTicketProperties control={control} />
      <DiscardChangesGuard isDirty={formState.isDirty} saveStatus={creation.status} />
    </FormBody>
  );
}

// Focusing an invalid text field scrolls it into view, but the requester field takes no focus.
function reportMissingRequester({ requester, subject }) {
  if (requester && !subject) {
    showErrorToast(requester.message);
  }
}
