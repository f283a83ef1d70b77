import type { ReactElement, ReactNode } from 'react';
import type { SafetyPlan } from '../../../domain/records/kinds/mind';
import type { SafetyPlanStep } from '../../data/safetyPlanSteps';
import AppText from '../AppText';
import CallButton from '../CallButton';
import Card from '../Card';

/** Returns undefined for a step that has no answer. */
function renderAnswer(step: SafetyPlanStep, plan: SafetyPlan): ReactNode {
  if (!plan[step.field]?.length) return undefined;
  if (step.type === 'text') return <AppText>{plan[step.field]}</AppText>;
  return plan[step.field]?.map(({ name, phone }, index) =>
    phone ? (
      <CallButton key={index} label={`Call ${name}`} phone={phone} variant="secondary" />
    ) : (
      <AppText key={index}>{name}</AppText>
    ),
  );
}

export default function SafetyPlanStepCard({
  step,
  stepNumber,
  plan,
}: {
  step: SafetyPlanStep;
  stepNumber: number;
  plan: SafetyPlan;
}): ReactElement {
  return (
    <Card title={`${stepNumber}. ${step.title}`} icon={step.icon} gap="sm">
      {renderAnswer(step, plan) ?? (
        <AppText variant="caption" color="muted">
          Not filled in yet. {step.hint}
        </AppText>
      )}
    </Card>
  );
}
