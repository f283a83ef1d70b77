import { useState, type ReactElement } from 'react';
import { customAffirmationSchema } from '../../../domain/records/kinds/mind';
import { screenMessage } from '../../../domain/safety';
import type { Screening } from '../../../domain/safety/concern';
import AppText from '../../components/AppText';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import ConcernCard from '../../components/Helplines/ConcernCard';
import Screen from '../../components/Screen/Screen';
import { useStore } from '../../context/AccountContext';
import { useOpenSheetOnCrisis } from '../../hooks/mind/useOpenSheetOnCrisis';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function WriteAffirmationScreen({
  navigation,
}: ScreenProps<'WriteAffirmation'>): ReactElement {
  const store = useStore();
  const openSheetOnCrisis = useOpenSheetOnCrisis();
  const [screening, setScreening] = useState<Screening>({ concern: 'none' });
  const form = useDraftForm({
    draftKey: 'customAffirmation/new',
    schema: customAffirmationSchema,
    defaultValues: { text: '' },
    async onSubmit(card) {
      const { id } = await store.create('customAffirmation', card);
      navigation.popTo('Affirmations', { filter: 'own', cardId: id });
    },
  });

  /** Screens before validating, so that the length limit cannot hide a crisis. */
  async function submitCard(): Promise<void> {
    const textScreening = screenMessage(form.values.text ?? '');
    setScreening(textScreening);
    openSheetOnCrisis(textScreening);
    if (textScreening.concern !== 'crisis') await form.submit();
  }

  return (
    <Screen
      title="Your own card"
      footer={<SubmitBar form={{ ...form, submit: submitCard }} label="Add to my deck" />}
    >
      <TextField
        label="What would you like to hear on a hard day?"
        hint="Words you can believe help more than big promises."
        multiline
        {...form.getFieldProps('text')}
      />
      {screening.concern === 'crisis' && (
        <>
          <AppText color="muted">
            We haven't made this a card. Words that get you through such moments can go in your
            safety plan.
          </AppText>
          <ConcernCard screening={screening} />
        </>
      )}
    </Screen>
  );
}
