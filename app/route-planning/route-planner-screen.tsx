import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useUserLocation } from '@/hooks/use-user-location';
import type { BudgetMinutes } from '@/lib/api/route-plans';
import { SAVED_LOCATION_KINDS, useMapPreferences } from '@/lib/map/preferences-store';
import { useRouteApplication } from '@/lib/route-planning/use-route-application';
import { readableColumn, spacing } from '@/lib/theme';

import { ApplicationResult } from './application-result';
import { MissingOrigin } from './missing-origin';
import type { OriginKind } from './origin';
import { OriginChips } from './origin-chips';
import { PlanContent } from './plan-content';

const BUDGET_OPTIONS: BudgetMinutes[] = [30, 45, 60, 90];

export function RoutePlannerScreen() {
  const { t } = useTranslation();
  const location = useUserLocation();
  const { savedLocations } = useMapPreferences();
  const application = useRouteApplication();
  const [budgetMinutes, setBudgetMinutes] = useState<BudgetMinutes>(30);
  const [chosenOriginKind, setChosenOriginKind] = useState<OriginKind>();

  const firstSavedKind = SAVED_LOCATION_KINDS.find((kind) => savedLocations[kind]);
  const originKind = chosenOriginKind ?? (location.problem && firstSavedKind) ?? 'current';
  const position = originKind === 'current' ? location.position : savedLocations[originKind];
  const longerBudget = BUDGET_OPTIONS.find((minutes) => minutes > budgetMinutes);

  if (application.outcomes.length > 0) {
    return (
      <Screen>
        <Header title={t('routePlanning.title')} />
        <ApplicationResult
          outcomes={application.outcomes}
          onRetry={application.retryUnconfirmed}
          onPlanAgain={application.reset}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('routePlanning.title')}>
        <View style={styles.budgets}>
          <SegmentedTabs
            segments={BUDGET_OPTIONS.map((minutes) => ({
              value: String(minutes),
              label: t('common.duration.minutes', { minutes }),
            }))}
            value={String(budgetMinutes)}
            onChange={(value) => setBudgetMinutes(Number(value) as BudgetMinutes)}
          />
        </View>
        <OriginChips selectedKind={originKind} onSelect={setChosenOriginKind} />
      </Header>
      {position ? (
        <PlanContent
          origin={{ kind: originKind, position }}
          budgetMinutes={budgetMinutes}
          longerBudget={longerBudget}
          onBudgetChange={setBudgetMinutes}
          onConfirm={application.applyForAll}
        />
      ) : (
        <MissingOrigin problem={location.problem} onRequestLocation={location.requestLocation} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  budgets: { ...readableColumn, paddingHorizontal: spacing.lg },
});
