import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import { StageSelector } from '~/components/colonies/StageSelector';
import { FoundingDateField } from '~/components/forms/DateFields';
import { FieldFrame } from '~/components/forms/FieldFrame';
import { FormLayout } from '~/components/forms/FormLayout';
import { PhotoField } from '~/components/forms/PhotoField';
import { SpeciesField } from '~/components/forms/SpeciesField';
import { TextField } from '~/components/forms/TextField';
import { StackScreen } from '~/components/ui/Screen';
import { useFormExit } from '~/hooks/useFormExit';
import { usePickedPhotoCleanup } from '~/hooks/usePickedPhotoCleanup';
import { useServices } from '~/hooks/useServices';
import { useColonyStore, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import {
  colonyFormSchema,
  createColonyFormValues,
  toColonyFormValues,
  type ColonyFormValues,
  type ColonyInput,
} from '~/lib/forms/colonyForm';
import { pickEditedFields } from '~/lib/forms/editedFields';
import type { StackRoutes, StackScreenProps } from '~/navigation/routes';
import { selectColony } from '~/stores/colonyStore';
import type { Colony } from '~/types/records';

function getInitialValues(params: StackRoutes['ColonyForm'], colony?: Colony): ColonyFormValues {
  if (params.draftValues) return params.draftValues;
  return colony ? toColonyFormValues(colony) : createColonyFormValues(params.speciesId ?? null);
}

export function ColonyFormScreen({ route, navigation }: StackScreenProps<'ColonyForm'>): ReactNode {
  const { params } = route;
  const isNew = params.colonyId === undefined;
  const { createId, analytics } = useServices();
  const { addColony, updateColony } = useRepository();
  const colony = useColonyStore((state) => selectColony(state, params.colonyId));
  const [colonyId] = useState(() => params.colonyId ?? createId());
  const [defaultValues] = useState(() => getInitialValues(params, colony));

  const form = useForm<ColonyFormValues, unknown, ColonyInput>({
    defaultValues,
    resolver: standardSchemaResolver(colonyFormSchema),
    mode: 'onChange',
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const commitForm = useFormExit(isDirty || params.draftValues !== undefined);
  usePickedPhotoCleanup(useWatch({ control, name: 'photo' }));

  function showColony(): void {
    if (!isNew) return navigation.goBack();
    analytics.track('colony_created');
    navigation.replace('ColonyDetail', { colonyId });
  }

  function submitColony(input: ColonyInput): Promise<void> {
    const changes = params.draftValues
      ? input
      : pickEditedFields(input, form.getValues(), defaultValues);
    return commitForm(
      () => (isNew ? addColony(colonyId, input) : updateColony(colonyId, changes)),
      showColony,
    );
  }

  return (
    <StackScreen title={t(isNew ? 'forms.newColony' : 'colonies.edit')}>
      <FormProvider {...form}>
        <FormLayout isSaving={isSubmitting} onSave={form.handleSubmit(submitColony)}>
          <TextField name="name" placeholder={t('forms.placeholder.name')} autoFocus={isNew} />
          <SpeciesField />
          <FoundingDateField />
          <FieldFrame label={t('colonies.stageLabel')}>
            <Controller
              control={control}
              name="stage"
              render={({ field }) => (
                <StageSelector value={field.value} onChange={field.onChange} />
              )}
            />
          </FieldFrame>
          <PhotoField isOptional />
        </FormLayout>
      </FormProvider>
    </StackScreen>
  );
}
