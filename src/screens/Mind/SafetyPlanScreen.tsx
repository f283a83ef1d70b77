import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CareDisclaimer from '../../components/Mind/CareDisclaimer';
import SafetyPlanStepCard from '../../components/Mind/SafetyPlanStepCard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen/Screen';
import { useHelplines } from '../../context/HelplineContext';
import { SAFETY_PLAN_STEPS } from '../../data/safetyPlanSteps';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function SafetyPlanScreen({ navigation }: ScreenProps<'SafetyPlan'>): ReactElement {
  const { openSheet } = useHelplines();
  const query = useRecord('safetyPlan');
  const plan = query.data?.data ?? {};
  const hasAnswers = SAFETY_PLAN_STEPS.some(({ field }) => plan[field]?.length);
  return (
    <Screen
      title="My safety plan"
      footer={<Button label="Talk to someone now" icon="lifebuoy" onPress={openSheet} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <AppText color="muted">
              {hasAnswers
                ? "Start at the top, and move on if a step isn't enough. You can skip straight to a call."
                : 'A plan for moments when you think of suicide or of hurting yourself. Write it on a steadier day, with someone you trust if you can. Caregivers never see it.'}
            </AppText>
            <Button
              label={hasAnswers ? 'Edit my plan' : 'Write my plan'}
              icon="pencil-outline"
              variant="secondary"
              onPress={() => navigation.navigate('EditSafetyPlan')}
            />
            {SAFETY_PLAN_STEPS.map((step, index) => (
              <SafetyPlanStepCard key={step.field} step={step} stepNumber={index + 1} plan={plan} />
            ))}
          </>
        )}
      </QueryView>
      <CareDisclaimer />
    </Screen>
  );
}
