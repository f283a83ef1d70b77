import type { ReactElement } from 'react';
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

interface Props extends ThoughtFormOptions {
  onDiscarded(): void;
}

/** Back leaves the screen in one tap from any step; the draft reopens at that step. */
export default function ThoughtWizard({ onDiscarded, ...formOptions }: Props): ReactElement {
  const confirm = useConfirm();
  const { form, stepIndex, setStepIndex, discardDraft } = useThoughtRecordForm(formOptions);
  const help = useReframeHelp(form.values);
  const step = THOUGHT_STEPS[stepIndex];
  const isLast = stepIndex === THOUGHT_STEPS.length - 1;

  async function handleContinue(): Promise<void> {
    if (!help.checkCanReframe() || !(await form.validateFields(step.fields))) return;
    if (isLast) await form.submit();
    else setStepIndex(stepIndex + 1);
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: "What you haven't saved will be removed.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    onDiscarded();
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
      {form.values.situation !== '' && (
        <Button label="Discard draft" variant="text" onPress={handleDiscard} />
      )}
      <CareDisclaimer />
    </Screen>
  );
}
