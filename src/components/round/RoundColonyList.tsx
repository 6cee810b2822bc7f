import { Fragment, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { CARD_CLASSES } from '~/components/ui/Card';
import { Divider } from '~/components/ui/Divider';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import type { RoundFormValues } from '~/lib/forms/roundForm';
import type { ColonyPlan } from '~/lib/journal/round';
import { reportSaveError } from '~/services/feedback';
import type { RoundCare } from '~/types/settings';

import { RoundColonyRow } from './RoundColonyRow';

interface RoundColonyListProps {
  plans: ColonyPlan[];
  care: RoundCare;
  isBackdated: boolean;
}

/** Returns `ids` with or without the colonies of `plans`. */
function setMembership(ids: string[], plans: ColonyPlan[], isMember: boolean): string[] {
  const changedIds = plans.map(({ colony }) => colony.id);
  const otherIds = ids.filter((id) => !changedIds.includes(id));
  return isMember ? [...otherIds, ...changedIds] : otherIds;
}

export function RoundColonyList({ plans, care, isBackdated }: RoundColonyListProps): ReactNode {
  const { getValues, setValue } = useFormContext<RoundFormValues>();
  const { updateSettings } = useRepository();
  const hasWatering = care !== 'feeding';
  // "Select all" must not add a feeding that the round skips.
  const selectablePlans = plans.filter(
    ({ isFounded, skipReason }) => isFounded && (hasWatering || skipReason === null),
  );
  const areAllSelected = selectablePlans.every(({ isSelected }) => isSelected);
  const toggleAllLabel = t(areAllSelected ? 'round.selectNone' : 'round.selectAll');

  function setExcluded(changedPlans: ColonyPlan[], isExcluded: boolean): void {
    const previousIdsByCare = getValues('excludedColonyIds');
    const ids = setMembership(previousIdsByCare[care] ?? [], changedPlans, isExcluded);
    const idsByCare = { ...previousIdsByCare, [care]: ids };
    setValue('excludedColonyIds', idsByCare);
    updateSettings({ roundExcludedColonyIds: idsByCare }).catch(reportSaveError);
  }

  function toggleAll(): void {
    setExcluded(selectablePlans, areAllSelected);
    if (areAllSelected) setValue('addedColonyIds', []);
  }

  function toggleFeeding(plan: ColonyPlan): void {
    const ids = setMembership(getValues('addedColonyIds'), [plan], !plan.isFeedingAdded);
    setValue('addedColonyIds', ids);
  }

  return (
    <View className="-mt-3">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <AppText role="heading" variant="secondaryLabel">
          {t('tabs.Colonies')}
        </AppText>
        {selectablePlans.length > 0 && (
          <TouchTarget label={toggleAllLabel} onPress={toggleAll} className="justify-center">
            <AppText variant="secondaryLabel" color="accent">
              {toggleAllLabel}
            </AppText>
          </TouchTarget>
        )}
      </View>
      <View className={CARD_CLASSES}>
        {plans.map((plan, index) => (
          <Fragment key={plan.colony.id}>
            {index > 0 && <Divider />}
            <RoundColonyRow
              plan={plan}
              hasWatering={hasWatering}
              isBackdated={isBackdated}
              onToggleColony={() => setExcluded([plan], plan.isSelected)}
              onToggleFeeding={() => toggleFeeding(plan)}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
