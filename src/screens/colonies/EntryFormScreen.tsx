import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { EntryDateField } from '~/components/forms/DateFields';
import { EntryFields } from '~/components/forms/EntryFields';
import { EntryTypeSelector } from '~/components/forms/EntryTypeSelector';
import { FormLayout } from '~/components/forms/FormLayout';
import { RoundButton } from '~/components/ui/RoundButton';
import { StackScreen } from '~/components/ui/Screen';
import { useRecordForm } from '~/hooks/useRecordForm';
import { useServices } from '~/hooks/useServices';
import { useColonyStore, useJournal, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { pickFields } from '~/lib/forms/editedFields';
import {
  createEntryFormValues,
  entryFormSchema,
  getPhotoTime,
  listEditedEntryFields,
  toEntryFormValues,
  type EntryFormValues,
  type EntryInput,
} from '~/lib/forms/entryForm';
import { listEntries, type Journal } from '~/lib/journal/entries';
import type { StackRoutes, StackScreenProps } from '~/navigation/routes';
import { reportDeleteError, reportSaveError, showToast } from '~/services/feedback';
import { selectColony } from '~/stores/colonyStore';

function getInitialValues(params: StackRoutes['EntryForm'], journal: Journal): EntryFormValues {
  const entry = listEntries(journal).find(({ id }) => id === params.entryId);
  return entry
    ? toEntryFormValues(entry)
    : createEntryFormValues(params.type ?? 'feeding', journal);
}

export function EntryFormScreen({ route: { params } }: StackScreenProps<'EntryForm'>): ReactNode {
  const { colonyId } = params;
  const isNew = params.entryId === undefined;
  const { createId, dialogService, analytics } = useServices();
  const { addEntry, updateEntry, deleteEntry } = useRepository();
  const journal = useJournal(colonyId);
  const colonyName = useColonyStore((state) => selectColony(state, colonyId)?.name);
  const [entryKey] = useState(() => ({ id: params.entryId ?? createId(), colonyId }));
  const { form, values, photoPicker, isWriting, submitForm, runWrite, closeForm } = useRecordForm({
    schema: entryFormSchema,
    draft: params,
    getInitialValues: () => getInitialValues(params, journal),
    listEditedFields: listEditedEntryFields,
  });

  /** `input` has only the selected type's fields, so saving drops what was typed for another. */
  async function confirmDroppedInput(input: EntryInput, editedFields: string[]): Promise<boolean> {
    if (editedFields.every((name) => name in input)) return true;
    return dialogService.requestConfirmation({
      title: t('forms.saveOneTypeTitle', { type: t(`journal.type.${input.type}`).toLowerCase() }),
      message: t('forms.saveOneTypeDetail'),
      confirmLabel: t('common.save'),
      cancelLabel: t('forms.keepEditing'),
    });
  }

  async function saveEntry(input: EntryInput, editedFields: string[]): Promise<void> {
    if (!(await confirmDroppedInput(input, editedFields))) return;
    const writePromise = isNew
      ? addEntry(entryKey, input)
      : updateEntry(entryKey, pickFields(input, editedFields));
    await writePromise.then(() => {
      if (isNew) analytics.track('entry_created');
      showToast('success', t('forms.entrySaved', { type: t(`journal.type.${input.type}`) }));
      closeForm();
    }, reportSaveError);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('forms.deleteEntryTitle'),
      message: t('forms.deleteEntryDetail'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await runWrite(() => deleteEntry(entryKey).then(() => closeForm(), reportDeleteError));
    }
  }

  return (
    <StackScreen
      title={t(isNew ? 'forms.newEntry' : 'forms.editEntry', {
        type: t(`journal.type.${values.type}`).toLowerCase(),
      })}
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
        <FormLayout isSaving={isWriting} onSave={() => submitForm(saveEntry)}>
          {isNew && (
            <EntryTypeSelector
              value={values.type}
              onChange={(type) => form.setValue('type', type)}
            />
          )}
          <EntryFields
            key={values.type}
            type={values.type}
            journal={journal}
            photoPicker={photoPicker}
            isNew={isNew}
          />
          <EntryDateField defaultTime={getPhotoTime(values)} />
        </FormLayout>
      </FormProvider>
    </StackScreen>
  );
}
