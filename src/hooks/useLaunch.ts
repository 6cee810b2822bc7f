import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceSerif4_600SemiBold_Italic } from '@expo-google-fonts/source-serif-4/600SemiBold_Italic';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '~/services/services';
import type { Repository } from '~/stores/repository';
import { FONT_FAMILIES } from '~/theme/typography';
import type { FormDraft } from '~/types/formDraft';

import { useServices } from './useServices';
import { useRepository } from './useStores';

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.serif]: SourceSerif4_600SemiBold_Italic,
  ...Ionicons.font,
};

interface LaunchResult {
  formDraft: FormDraft | null;
}

/** Removes and returns the stored draft, with the photo that was taken in the meantime. */
async function consumeFormDraft(
  repository: Repository,
  { photoService }: Services,
): Promise<FormDraft | null> {
  const draft = await repository.readFormDraft();
  if (draft === null) {
    // A killed process can leave picked files, and only a draft references one.
    await photoService.clearPickerCache();
    return null;
  }
  await repository.removeFormDraft();
  const uri = await photoService.getPendingPhoto();
  if (uri === null) return draft;
  const { draftValues } = draft.params;
  if (draftValues?.photo?.kind === 'picked') {
    await photoService.discardPickedPhoto(draftValues.photo.uri);
  }
  draft.params.draftValues = { ...draftValues, photo: { kind: 'picked', uri } };
  return draft;
}

/** The app opens even if a font, the cache cleanup or the draft fails. */
async function prepareApp(repository: Repository, services: Services): Promise<LaunchResult> {
  function logFailure<T>(operation: string, step: Promise<T>): Promise<T | null> {
    return step.catch((error: unknown) => {
      services.logger.logError(operation, error);
      return null;
    });
  }

  const [formDraft] = await Promise.all([
    logFailure('consumeFormDraft', consumeFormDraft(repository, services)),
    logFailure('loadFonts', loadFonts(FONTS)),
    // Deferred to launch, because the receiving app may read a file after the share sheet closes.
    logFailure('removeExportFiles', services.exportService.removeExportFiles()),
    repository.loadStores(),
  ]);
  hideNativeSplash();
  return { formDraft };
}

/** Null until the stores and fonts are loaded. */
export function useLaunch(): LaunchResult | null {
  const services = useServices();
  const repository = useRepository();
  const [result, setResult] = useState<LaunchResult | null>(null);
  useEffect(() => {
    void prepareApp(repository, services).then(setResult);
  }, [repository, services]);
  return result;
}
