import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { StageSelector } from '~/components/colonies/StageSelector';
import { FoundingDateField } from '~/components/forms/DateFields';
import { FieldFrame } from '~/components/forms/FieldFrame';
import { FormLayout } from '~/components/forms/FormLayout';
import { PhotoField } from '~/components/forms/PhotoField';
import { SpeciesField } from '~/components/forms/SpeciesField';
import { TextField } from '~/components/forms/TextField';
import { StackScreen } from '~/components/ui/Screen';
import { useRecordForm } from '~/hooks/useRecordForm';
import { useServices } from '~/hooks/useServices';
import { useColonyStore, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import {
  colonyFormSchema,
  createColonyFormValues,
  getDefaultStage,
  listEditedColonyFields,
  toColonyFormValues,
  type ColonyInput,
} from '~/lib/forms/colonyForm';
import { pickFields } from '~/lib/forms/editedFields';
import type { StackScreenProps } from '~/navigation/routes';
import { reportSaveError } from '~/services/feedback';
import { selectColony } from '~/stores/colonyStore';

export function ColonyFormScreen({ route, navigation }: StackScreenProps<'ColonyForm'>): ReactNode {
  const { params } = route;
  const isNew = params.colonyId === undefined;
  const { createId, analytics } = useServices();
  const { addColony, updateColony } = useRepository();
  const colony = useColonyStore((state) => selectColony(state, params.colonyId));
  const [colonyId] = useState(() => params.colonyId ?? createId());
  const { form, values, photoPicker, isWriting, submitForm, closeForm } = useRecordForm({
    schema: colonyFormSchema,
    draft: params,
    getInitialValues: () =>
      colony ? toColonyFormValues(colony) : createColonyFormValues(params.speciesId ?? null),
    listEditedFields: listEditedColonyFields,
  });

  /** Closes the screens under the form, since the colony links to its species sheet again. */
  function openNewColony(): void {
    const state = navigation.getState();
    const routes = [
      { ...state.routes[0], params: { screen: 'Colonies' } },
      { name: 'ColonyDetail', params: { colonyId } },
    ];
    navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  }

  function createColony(input: ColonyInput): Promise<void> {
    return addColony(colonyId, input).then(() => {
      analytics.track('colony_created');
      closeForm(openNewColony);
    }, reportSaveError);
  }

  function editColony(input: ColonyInput, editedFields: string[]): Promise<void> {
    const changes = pickFields(input, editedFields);
    return updateColony(colonyId, changes).then(() => closeForm(), reportSaveError);
  }

  return (
    <StackScreen title={t(isNew ? 'forms.newColony' : 'colonies.edit')}>
      <FormProvider {...form}>
        <FormLayout
          isSaving={isWriting}
          onSave={() => submitForm(isNew ? createColony : editColony)}
        >
          <TextField name="name" placeholder={t('forms.placeholder.name')} autoFocus={isNew} />
          <SpeciesField />
          <FoundingDateField />
          <FieldFrame label={t('colonies.stageLabel')}>
            <StageSelector
              value={values.stage ?? getDefaultStage(values.speciesId)}
              onChange={(stage) => form.setValue('stage', stage)}
            />
          </FieldFrame>
          <PhotoField photoPicker={photoPicker} isOptional />
        </FormLayout>
      </FormProvider>
    </StackScreen>
  );
}
