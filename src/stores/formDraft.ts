import { FORM_DRAFT_KEY } from '~/db/keys';
import { readValue, removeValue, writeValue } from '~/db/storage';
import type { PhotoSelection, PhotoService } from '~/types/photos';

/** The route that reopens a form with the values that it held. */
export interface FormDraft {
  name: string;
  params: { draftValues: { photo?: PhotoSelection | null } };
}

/** Stores `draft` for as long as `task` runs: Android may end the app while the camera is open. */
export async function runWithFormDraft<T>(draft: FormDraft, task: () => Promise<T>): Promise<T> {
  await writeValue(FORM_DRAFT_KEY, draft);
  return task().finally(() => removeValue(FORM_DRAFT_KEY));
}

/** Removes and returns the stored draft, with the photo that was taken in the meantime. */
export async function consumeFormDraft(photoService: PhotoService): Promise<FormDraft | null> {
  const draft = await readValue<FormDraft | null>(FORM_DRAFT_KEY, null);
  if (draft === null) return null;
  const uri = await photoService.getPendingPhoto();
  if (uri !== null) draft.params.draftValues.photo = { kind: 'picked', uri };
  await removeValue(FORM_DRAFT_KEY);
  return draft;
}
