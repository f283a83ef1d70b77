import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import RoleButton from '../components/Caregiving/RoleButton';
import Meter from '../components/Meter';
import { ONBOARDING_QUESTIONS } from '../components/Onboarding/onboardingQuestions';
import Screen from '../components/Screen/Screen';
import { useDraft } from '../hooks/useDraft';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useOnboardingForm } from '../hooks/useProfileForm';
import { useSignOut } from '../hooks/useSignOut';

const QUESTION_COUNT = ONBOARDING_QUESTIONS.length;

export default function OnboardingScreen(): ReactElement {
  const form = useOnboardingForm();
  const { signOut } = useSignOut();
  const { value: questionIndex = 0, setValue: setQuestionIndex } =
    useDraft<number>('onboardingQuestionIndex');
  const question = ONBOARDING_QUESTIONS[questionIndex];
  const isFirst = questionIndex === 0;
  const isLast = questionIndex === QUESTION_COUNT - 1;
  const showPreviousQuestion = (): void => setQuestionIndex(questionIndex - 1);
  useHardwareBack(useIsFocused() && !isFirst, showPreviousQuestion);
  // On a small phone the field's own error can be below the fold.
  const hasInvalidField = question.fields.some(name => form.getFieldProps(name).error);

  async function handleContinue(): Promise<void> {
    if (!(await form.validateFields(question.fields))) return;
    if (isLast) await form.submit();
    else setQuestionIndex(questionIndex + 1);
  }

  return (
    <Screen
      key={questionIndex}
      title={
        <Meter
          label={`Question ${questionIndex + 1} of ${QUESTION_COUNT}`}
          fraction={(questionIndex + 1) / QUESTION_COUNT}
        />
      }
      onBack={isFirst ? undefined : showPreviousQuestion}
      footer={
        <>
          <Banner
            tone="danger"
            message={hasInvalidField ? 'Check your answer to continue.' : form.submitError}
          />
          <Button
            label={isLast ? 'Start using Evengut' : 'Continue'}
            isLoading={form.isSubmitting}
            ignoresDoubleTap
            onPress={handleContinue}
          />
        </>
      }
    >
      <AppText variant="title" role="heading">
        {question.title}
      </AppText>
      <AppText color="muted">{question.explanation}</AppText>
      {question.renderInput(form)}
      {isFirst && <RoleButton targetRole="caregiver" />}
      {isFirst && <Button label="Use a different email" variant="text" onPress={signOut} />}
    </Screen>
  );
}
