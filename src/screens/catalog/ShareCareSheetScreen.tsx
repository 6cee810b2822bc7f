import { useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, View, type TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoteField } from '~/components/share/NoteField';
import { OffscreenSheet } from '~/components/share/OffscreenSheet';
import { SharePreview } from '~/components/share/SharePreview';
import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { ChipButton, ChipGroup } from '~/components/ui/ChipButton';
import { Notice } from '~/components/ui/Notice';
import { StackScreen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useShareChoices } from '~/hooks/useShareChoices';
import { useSheetModel } from '~/hooks/useSheetModel';
import { useSheetSharing } from '~/hooks/useSheetSharing';
import { t } from '~/i18n';
import { getSpecies } from '~/lib/catalog/catalog';
import { addSheetNote, sheetNoteSchema } from '~/lib/sheet/sheetNote';
import type { StackScreenProps } from '~/navigation/routes';
import { SHEET_FORMATS, IMAGE_LAYOUTS } from '~/types/settings';

export function ShareCareSheetScreen({ route }: StackScreenProps<'ShareCareSheet'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const noteInputRef = useRef<TextInput>(null);
  const { choices, saveErrorMessage, changeChoices } = useShareChoices();
  const { exportFormat, imageLayout, shareNote } = choices;
  const speciesModel = useSheetModel(getSpecies(route.params.speciesId), exportFormat);
  const parsedNote = sheetNoteSchema.safeParse(shareNote);
  const model = addSheetNote(speciesModel, parsedNote.data ?? null);
  const { pendingFormat, shareErrorMessage, captureRequest, shareCareSheet } = useSheetSharing(
    model,
    exportFormat,
    imageLayout,
  );
  const errorMessage = shareErrorMessage ?? saveErrorMessage;

  function submitChoices(): void {
    if (!parsedNote.success) return noteInputRef.current?.focus();
    Keyboard.dismiss();
    void shareCareSheet();
  }

  return (
    <StackScreen title={t('share.title')}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1.5 px-4 pb-1"
      >
        <SegmentedControl
          label={t('share.formatLabel')}
          options={SHEET_FORMATS}
          value={exportFormat}
          getOptionLabel={(format) => t(`share.format.${format}`)}
          onChange={(format) => changeChoices({ exportFormat: format })}
        />
        {exportFormat === 'image' && (
          <ChipGroup>
            {IMAGE_LAYOUTS.map((layout) => (
              <ChipButton
                key={layout}
                role="radio"
                label={t(`share.layout.${layout}`)}
                isSelected={layout === imageLayout}
                onPress={() => changeChoices({ imageLayout: layout })}
              />
            ))}
          </ChipGroup>
        )}
        <SharePreview model={model} output={exportFormat === 'pdf' ? 'pdf' : imageLayout} />
      </ScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <BottomBar>
          <View className="flex-1 gap-2.5">
            {errorMessage !== null && <Notice title={errorMessage} tone="danger" />}
            <NoteField
              value={shareNote}
              error={parsedNote.error?.issues[0].message}
              inputRef={noteInputRef}
              onChange={(text) => changeChoices({ shareNote: text })}
            />
            <Button
              label={t(
                pendingFormat ? `share.progress.${pendingFormat}` : `share.action.${exportFormat}`,
              )}
              icon="share-outline"
              isBusy={pendingFormat !== null}
              onPress={submitChoices}
            />
          </View>
        </BottomBar>
      </KeyboardStickyView>
      {captureRequest && <OffscreenSheet {...captureRequest} />}
    </StackScreen>
  );
}
