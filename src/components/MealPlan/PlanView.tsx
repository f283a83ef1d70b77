import { useMemo, type ReactElement } from 'react';
import type { FoodContext } from '../../../domain/food';
import { checkPlan } from '../../../domain/mealPlan/checkPlan';
import { useProfile } from '../../context/AccountContext';
import {
  buildMealPlanDocument,
  describeLikedFoods,
  formatPlanTitle,
} from '../../helpers/mealPlan.helper';
import { useRegeneratePlan } from '../../hooks/aiModules/useMealPlan';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StoredRecord } from '../../types/record.type';
import SharePdfButton from '../SharePdfButton';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import EmptyState from '../EmptyState';
import OfflineNotice from '../OfflineNotice';
import Screen from '../Screen/Screen';
import Stack from '../Stack';
import PlanDays from './PlanDays';

interface Props {
  plan: StoredRecord<'mealPlan'>;
  context: FoodContext;
}

export default function PlanView({ plan, context }: Props): ReactElement {
  const { displayName } = useProfile().data;
  const isOnline = useIsOnline();
  const regenerate = useRegeneratePlan(plan, context);
  // Checked on every view, because an allergy or the flare status may have changed since.
  const days = useMemo(() => checkPlan(plan.data, context), [plan.data, context]);

  const footer = (
    <>
      <Banner tone="danger" message={regenerate.error} />
      <Stack row gap="sm" align="stretch">
        <Button
          label="Regenerate"
          icon="refresh"
          variant="secondary"
          fill
          disabled={!isOnline}
          isLoading={regenerate.isPending}
          onPress={regenerate.run}
        />
        {days && (
          <SharePdfButton
            fill
            fileLabel="meal-plan"
            buildDocument={() => buildMealPlanDocument(plan.data, days, context, displayName)}
          />
        )}
      </Stack>
    </>
  );
  return (
    <Screen title="Meal plan" footer={footer}>
      <OfflineNotice message="Regenerating needs a connection." />
      <Card title={formatPlanTitle(plan.data)} variant="summary" gap="xs">
        <AppText color="onSummaryMuted">{describeLikedFoods(plan.data, context)}</AppText>
      </Card>
      {days ? (
        <PlanDays days={days} />
      ) : (
        <EmptyState
          icon="food-off-outline"
          title="This plan doesn't suit you today"
          hint="It has food that the food check now rules out, usually after a change to your status, profile, medicines or My foods. Regenerate it for one that fits."
        />
      )}
      <Disclaimer />
    </Screen>
  );
}
