import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EntryDateField } from '~/components/forms/DateFields';
import { FoodChips } from '~/components/forms/FoodChips';
import { FormLayout } from '~/components/forms/FormLayout';
import { TextField } from '~/components/forms/TextField';
import { RoundColonyList } from '~/components/round/RoundColonyList';
import { RoundFailureNotice } from '~/components/round/RoundFailureNotice';
import { ChipScroller } from '~/components/ui/ChipScroller';
import { StackScreen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useToday } from '~/hooks/useClock';
import { useFormDraft } from '~/hooks/useFormDraft';
import { useFormExit } from '~/hooks/useFormExit';
import { useIsAppActive } from '~/hooks/useIsAppActive';
import { useRoundSaving } from '~/hooks/useRoundSaving';
import { useColonyStore, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import {
  createRoundFormValues,
  hasRoundInput,
  roundFormSchema,
  toPreviewChoices,
  type RoundFormValues,
} from '~/lib/forms/roundForm';
import { listColonies } from '~/lib/journal/colonies';
import { toggleFood } from '~/lib/journal/recentFoods';
import { listColonyIds, listRoundEntries, planRound, type RoundChoices } from '~/lib/journal/round';
import type { StackScreenProps } from '~/navigation/routes';
import { reportSaveError } from '~/services/feedback';
import { ROUND_CARES, type RoundCare } from '~/types/settings';

function getSaveLabel(selectedCount: number, isRetry: boolean): string {
  if (isRetry) return t('common.retry');
  return selectedCount === 0 ? t('round.noSelection') : t('round.save', { count: selectedCount });
}

export function RoundScreen({ route }: StackScreenProps<'Round'>): ReactNode {
  const { settingsStore, updateSettings } = useRepository();
  const records = useColonyStore((state) => state.records);
  const today = useToday();
  const isAppActive = useIsAppActive();
  const form = useForm<RoundFormValues, unknown, RoundChoices>({
    defaultValues: route.params.draftValues ?? createRoundFormValues(settingsStore.getState()),
    resolver: standardSchemaResolver(roundFormSchema),
    mode: 'onChange',
  });
  const values = useWatch({ control: form.control }) as RoundFormValues;

  const { journals, savedEntries, failures, saveEntries, confirmPartialSave } = useRoundSaving();
  const failedIds = listColonyIds(failures);
  const isRetry = failedIds.length > 0;
  const colonies = listColonies(records).filter(({ id }) => !isRetry || failedIds.includes(id));
  const plans = planRound(colonies, journals, toPreviewChoices(values, today));
  const selectedCount = plans.filter(({ isSelected }) => isSelected).length;

  const hasInput = hasRoundInput(values);
  const partialSaveOptions = {
    discardPrompt: {
      title: t('round.leaveTitle'),
      message: t('round.leaveDetail'),
      confirmLabel: t('round.leave'),
    },
    onDiscard: confirmPartialSave,
  };
  const { isWriting, runWrite, closeForm } = useFormExit(
    hasInput || isRetry,
    savedEntries.length > 0 ? partialSaveOptions : {},
  );
  // A draft does not know which entries are saved, so a restored one would duplicate them.
  useFormDraft({ draftValues: values }, hasInput && !isAppActive && !isWriting && !isRetry);

  function selectCare(care: RoundCare): void {
    form.setValue('care', care);
    updateSettings({ roundCare: care }).catch(reportSaveError);
  }

  function selectFood(food: string): void {
    form.setValue('food', toggleFood(form.getValues('food'), food), { shouldValidate: true });
  }

  async function submitRound(choices: RoundChoices): Promise<void> {
    const finalPlans = planRound(colonies, journals, choices);
    const incompletePlan = finalPlans.find((plan) => plan.needsTypedFood && !plan.feeding);
    if (incompletePlan) {
      const error = { message: t('forms.foodRequired') };
      return form.setError(`typedFoods.${incompletePlan.colony.id}`, error, { shouldFocus: true });
    }
    if (await saveEntries(listRoundEntries(finalPlans, choices))) closeForm();
  }

  return (
    <StackScreen title={t('round.title')}>
      <FormProvider {...form}>
        <FormLayout
          saveLabel={getSaveLabel(selectedCount, isRetry)}
          isSaveDisabled={selectedCount === 0 && savedEntries.length === 0}
          isSaving={isWriting}
          onSave={() => runWrite(form.handleSubmit(submitRound))}
        >
          {isRetry && <RoundFailureNotice savedEntries={savedEntries} failures={failures} />}
          <SegmentedControl
            label={t('round.careLabel')}
            options={ROUND_CARES}
            value={values.care}
            getOptionLabel={(care) => t(`round.care.${care}`)}
            onChange={selectCare}
          />
          {values.care !== 'watering' && (
            <View className="gap-1">
              <TextField name="food" placeholder={t('round.foodPlaceholder')} />
              <View className="-mx-4">
                <ChipScroller
                  rows={[<FoodChips key="foods" foodList={values.food} onPress={selectFood} />]}
                />
              </View>
            </View>
          )}
          <RoundColonyList
            plans={plans}
            care={values.care}
            isBackdated={values.at !== null && !isSameDay(values.at, today)}
          />
          <EntryDateField />
        </FormLayout>
      </FormProvider>
    </StackScreen>
  );
}
