import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

import type { DraftParams } from '~/types/formDraft';
import type { PhotoSelection } from '~/types/photos';

import { useFormDraft } from './useFormDraft';
import { useFormExit, type FormExit } from './useFormExit';
import { useIsAppActive } from './useIsAppActive';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';

interface RecordFormOptions<Values, Input> {
  schema: z.ZodType<Input, z.ZodTypeDef, Values>;
  draft: DraftParams<Values>;
  getInitialValues(): Values;
  listEditedFields(values: Values, initialValues: Values): string[];
}

interface RecordForm<Values extends object, Input> extends FormExit {
  form: UseFormReturn<Values, unknown, Input>;
  values: Values;
  photoPicker: PhotoPicker;
  /** Waits for a pending photo, validates the values, and calls `save` if they are valid. */
  submitForm(save: (input: Input, editedFields: string[]) => Promise<void>): Promise<void>;
}

/** The state that the colony form and the entry form share: values, photo, draft and exit. */
export function useRecordForm<Values extends { photo: PhotoSelection | null }, Input>({
  schema,
  draft,
  getInitialValues,
  listEditedFields,
}: RecordFormOptions<Values, Input>): RecordForm<Values, Input> {
  const [initialValues] = useState(() => draft.initialValues ?? getInitialValues());
  const form = useForm<Values, unknown, Input>({
    defaultValues: { ...initialValues, ...draft.draftValues } as DefaultValues<Values>,
    resolver: standardSchemaResolver(schema),
    mode: 'onChange',
  });
  const values = useWatch({ control: form.control }) as Values;
  const photoPicker = usePhotoPicker(
    () => form.getValues().photo,
    (photo) =>
      form.setValue('photo' as Path<Values>, photo as PathValue<Values, Path<Values>>, {
        shouldValidate: true,
      }),
  );

  const { isPicking } = photoPicker;
  const hasEdits = listEditedFields(values, initialValues).length > 0;
  const isAppActive = useIsAppActive();
  const removeDraft = useFormDraft(
    { draftValues: values, initialValues },
    isPicking || (hasEdits && !isAppActive),
  );
  const formExit = useFormExit(hasEdits || isPicking, {
    onClose() {
      removeDraft();
      void photoPicker.releaseFiles();
    },
  });

  const submitForm: RecordForm<Values, Input>['submitForm'] = (save) =>
    formExit.runWrite(async () => {
      if (!(await photoPicker.waitForPick())) return;
      await form.handleSubmit((input) =>
        save(input, listEditedFields(form.getValues(), initialValues)),
      )();
    });

  return { ...formExit, form, values, photoPicker, submitForm };
}
