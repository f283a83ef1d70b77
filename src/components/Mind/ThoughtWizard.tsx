import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useConfirm } from '../../context/ConfirmContext';
import { useReframeHelp } from '../../hooks/mind/useReframeHelp';
import {
  useThoughtRecordForm,
  type ThoughtFormOptions,
} from '../../hooks/mind/useThoughtRecordForm';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import ConcernCard from '../Helplines/ConcernCard';
import Meter from '../Meter';
import Screen from '../Screen/Screen';
import Stack from '../Stack';
import CareDisclaimer from './CareDisclaimer';
import LabelledText from './LabelledText';
import { THOUGHT_STEPS } from './thoughtSteps';

const THOUGHT_STEP_INDEX = THOUGHT_STEPS.findIndex(({ fields }) => fields.includes('thought'));

/** Back leaves the screen in one tap from any step; the draft reopens at that step. */
export default function ThoughtWizard(formOptions: ThoughtFormOptions): ReactElement {
  const confirm = useConfirm();
  const { form, suggestionDraft, isResumedStep, stepIndex, setStepIndex, discardDraft } =
    useThoughtRecordForm(formOptions);
  const help = useReframeHelp(form.values, suggestionDraft);
  const step = THOUGHT_STEPS[stepIndex];
  const isLast = stepIndex === THOUGHT_STEPS.length - 1;
  const isEditing = formOptions.record !== undefined;

  // The later steps reframe the thought, so a flagged thought never stays on one of them.
  const isStepBlocked = help.isFlaggedByModel && stepIndex > THOUGHT_STEP_INDEX;
  const openThoughtStep = useEffectEvent(() => setStepIndex(THOUGHT_STEP_INDEX));
  useEffect(() => {
    if (isStepBlocked) openThoughtStep();
  }, [isStepBlocked]);

  async function handleContinue(): Promise<void> {
    if (!help.checkCanReframe() || !(await form.validateFields(step.fields))) return;
    if (isLast) await form.submit();
    else setStepIndex(stepIndex + 1);
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: isEditing ? 'Discard your changes?' : 'Discard this draft?',
      message: isEditing
        ? 'The entry stays as you saved it.'
        : 'You will start again from the first step.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    help.clearScreening();
  }

  return (
    <Screen
      // A new key scrolls to the top, where a new step or a concern appears.
      key={`${stepIndex}/${help.screening.concern}`}
      title={
        <Meter
          label={`Step ${stepIndex + 1} of ${THOUGHT_STEPS.length}`}
          fraction={(stepIndex + 1) / THOUGHT_STEPS.length}
        />
      }
      footer={
        <>
          <Banner tone="danger" message={form.submitError} />
          <Stack row>
            {stepIndex > 0 && (
              <Button
                label="Previous"
                variant="neutral"
                fill
                onPress={() => setStepIndex(stepIndex - 1)}
              />
            )}
            <Button
              label={isLast ? 'Save' : 'Continue'}
              fill
              isLoading={form.isSubmitting}
              onPress={handleContinue}
            />
          </Stack>
        </>
      }
    >
      <ConcernCard screening={help.screening} />
      {help.screening.concern === 'crisis' && (
        <AppText color="muted">
          This needs a person more than an exercise, so the steps pause here. Your words are kept.
        </AppText>
      )}
      {isResumedStep && (
        <Stack row>
          <AppText variant="caption" color="muted" fill>
            Your unfinished draft
          </AppText>
          <Button label="Start again" variant="secondary" onPress={handleDiscard} />
        </Stack>
      )}
      <AppText variant="heading" role="heading">
        {step.title}
      </AppText>
      <AppText color="muted">{step.explanation}</AppText>
      {step.isThoughtShown && (
        <Card>
          <LabelledText
            label="My first thought"
            text={form.values.thought ?? ''}
            numberOfLines={4}
          />
        </Card>
      )}
      {step.renderInput({ form, help })}
      {form.values.situation !== '' && !isResumedStep && (
        <Button
          label={isEditing ? 'Discard changes' : 'Discard draft'}
          variant="text"
          onPress={handleDiscard}
        />
      )}
      <CareDisclaimer />
    </Screen>
  );
}
