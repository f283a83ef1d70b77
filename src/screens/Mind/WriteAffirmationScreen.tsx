import type { ReactElement } from 'react';
import { customAffirmationSchema } from '../../../domain/records/kinds/mind';
import { screenMessage } from '../../../domain/safety';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import Screen from '../../components/Screen/Screen';
import { useStore } from '../../context/AccountContext';
import { useHelplines } from '../../context/HelplineContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function WriteAffirmationScreen({
  navigation,
}: ScreenProps<'WriteAffirmation'>): ReactElement {
  const store = useStore();
  const { openSheet } = useHelplines();
  const form = useDraftForm({
    draftKey: 'customAffirmation/new',
    schema: customAffirmationSchema,
    defaultValues: { text: '' },
    async onSubmit(card) {
      const { concern, urgency } = screenMessage(card.text);
      if (concern === 'crisis') openSheet(urgency);
      const { id } = await store.create('customAffirmation', card);
      navigation.popTo('Affirmations', { filter: 'own', cardId: id });
    },
  });
  return (
    <Screen title="Your own card" footer={<SubmitBar form={form} label="Add to my deck" />}>
      <TextField
        label="What would you like to hear on a hard day?"
        hint="Words you can believe help more than big promises."
        multiline
        {...form.getFieldProps('text')}
      />
    </Screen>
  );
}
