import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceSerif4_600SemiBold_Italic } from '@expo-google-fonts/source-serif-4/600SemiBold_Italic';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '~/services/services';
import { refreshClock } from '~/stores/clockStore';
import { consumeFormDraft, type FormDraft } from '~/stores/formDraft';
import { loadStores } from '~/stores/loadStores';
import { FONT_FAMILIES } from '~/theme/typography';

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

/** The app opens even if a font, the cache cleanup or the draft fails. */
async function prepareApp({ photoService, exportService }: Services): Promise<LaunchResult> {
  refreshClock();
  const [draftResult] = await Promise.allSettled([
    consumeFormDraft(photoService),
    loadStores(photoService),
    loadFonts(FONTS),
    // The receiving app may read a file after the share sheet closes, so files stay until now.
    exportService.removeExportFiles(),
  ]);
  hideNativeSplash();
  return { formDraft: draftResult.status === 'fulfilled' ? draftResult.value : null };
}

/** Null until the stores and fonts are loaded. */
export function useLaunch(services: Services): LaunchResult | null {
  const [result, setResult] = useState<LaunchResult | null>(null);
  useEffect(() => {
    void prepareApp(services).then(setResult);
  }, [services]);
  return result;
}
