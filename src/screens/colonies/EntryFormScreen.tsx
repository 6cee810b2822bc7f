import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import { EntryDateField } from '~/components/forms/DateFields';
import { EntryFields } from '~/components/forms/EntryFields';
import { FormLayout } from '~/components/forms/FormLayout';
import { RoundButton } from '~/components/ui/RoundButton';
import { StackScreen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useFormExit } from '~/hooks/useFormExit';
import { usePickedPhotoCleanup } from '~/hooks/usePickedPhotoCleanup';
import { useServices } from '~/hooks/useServices';
import { useColonyStore, useJournalStore, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { pickEditedFields } from '~/lib/forms/editedFields';
import {
  createEntryFormValues,
  entryFormSchema,
  listEditedFields,
  toEntryFormValues,
  type EntryFormValues,
  type EntryInput,
} from '~/lib/forms/entryForm';
import { listEntries, type Journal } from '~/lib/journal/entries';
import type { StackRoutes, StackScreenProps } from '~/navigation/routes';
import { selectColony } from '~/stores/colonyStore';
import { selectJournal } from '~/stores/journalStore';
import { ENTRY_TYPES } from '~/types/records';

function getInitialValues(params: StackRoutes['EntryForm'], journal: Journal): EntryFormValues {
  if (params.draftValues) return params.draftValues;
  const entry = listEntries(journal).find(({ id }) => id === params.entryId);
  return entry
    ? toEntryFormValues(entry)
    : createEntryFormValues(params.type ?? 'feeding', journal);
}

export function EntryFormScreen({ route, navigation }: StackScreenProps<'EntryForm'>): ReactNode {
  const { params } = route;
  const { colonyId } = params;
  const isNew = params.entryId === undefined;
  const { createId, dialogService, analytics } = useServices();
  const { addEntry, updateEntry, deleteEntry } = useRepository();
  const journal = useJournalStore((state) => selectJournal(state, colonyId));
  const colonyName = useColonyStore((state) => selectColony(state, colonyId)?.name);
  const [id] = useState(() => params.entryId ?? createId());
  const [defaultValues] = useState(() => getInitialValues(params, journal));

  const form = useForm<EntryFormValues, unknown, EntryInput>({
    defaultValues,
    resolver: standardSchemaResolver(entryFormSchema),
    mode: 'onChange',
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const [type, photo] = useWatch({ control, name: ['type', 'photo'] });
  const editedFields = useWatch({
    control,
    compute: (values) => listEditedFields(values, defaultValues),
  });
  const commitForm = useFormExit(editedFields.length > 0 || params.draftValues !== undefined);
  usePickedPhotoCleanup(photo);

  /** `input` has only the selected type's fields, so saving drops what was typed for another. */
  async function confirmDroppedInput(input: EntryInput): Promise<boolean> {
    if (editedFields.every((name) => name in input)) return true;
    return dialogService.requestConfirmation({
      title: t('forms.saveOneTypeTitle', { type: t(`journal.type.${input.type}`).toLowerCase() }),
      message: t('forms.saveOneTypeDetail'),
      confirmLabel: t('common.save'),
      cancelLabel: t('forms.keepEditing'),
    });
  }

  async function submitEntry(input: EntryInput): Promise<void> {
    if (!(await confirmDroppedInput(input))) return;
    await commitForm(async () => {
      const changes = params.draftValues
        ? input
        : pickEditedFields(input, form.getValues(), defaultValues);
      await (isNew ? addEntry({ id, colonyId }, input) : updateEntry({ id, colonyId }, changes));
      if (isNew) analytics.track('entry_created');
    }, navigation.goBack);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('forms.deleteEntryTitle'),
      message: t('forms.deleteEntryDetail'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await commitForm(() => deleteEntry({ id, colonyId }), navigation.goBack);
    }
  }

  return (
    <StackScreen
      title={t(isNew ? 'forms.newEntry' : 'forms.editEntry')}
      subtitle={colonyName}
      accessory={
        !isNew && (
          <RoundButton
            icon="trash-outline"
            label={t('forms.deleteEntry')}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <FormProvider {...form}>
        <FormLayout isSaving={isSubmitting} onSave={form.handleSubmit(submitEntry)}>
          {isNew && (
            <SegmentedControl
              label={t('forms.entryType')}
              options={ENTRY_TYPES}
              value={type}
              getOptionLabel={(option) => t(`journal.type.${option}`)}
              onChange={(option) => form.setValue('type', option)}
            />
          )}
          <EntryFields key={type} type={type} colonyId={colonyId} isNew={isNew} />
          <EntryDateField />
        </FormLayout>
      </FormProvider>
    </StackScreen>
  );
}
