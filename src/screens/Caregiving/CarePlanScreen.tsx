import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { carePlanSchema } from '../../../domain/records/kinds/caregiving';
import { toLocalDateTime } from '../../../domain/time/localTime';
import BulletList from '../../components/BulletList';
import Card from '../../components/Card';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import QueryScreen from '../../components/Screen/QueryScreen';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen/Screen';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecords';

const TITLE = 'Your care plan';
const formSchema = carePlanSchema.pick({ text: true });

const PROMPTS = [
  'How a flare usually starts for you',
  "What helps on a bad day, and what doesn't",
  'Food and drink that you can manage',
  'Where your hospital bag and supplies are',
];

function CarePlanForm({ savedText }: { savedText: string }): ReactElement {
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const { clock } = usePorts();
  const [openedText] = useState(savedText);
  const form = useDraftForm({
    draftKey: 'carePlan',
    schema: formSchema,
    defaultValues: { text: openedText },
    async onSubmit({ text }) {
      // Saving unchanged text would overwrite an edit that synced while the form was open.
      if (text !== openedText)
        await store.upsert('carePlan', { text, updatedAt: toLocalDateTime(clock.now()) });
      showToast({ message: 'Care plan saved' });
      navigation.goBack();
    },
  });
  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} />}>
      <OfflineNotice message="Caregivers will see your changes once you are connected." />
      <TextField
        label="Care plan"
        hint="Every caregiver reads all of this, so leave out any medicine or symptom that you want kept private."
        multiline
        style={styles.input}
        {...form.getFieldProps('text')}
      />
      <Card title="You could include" icon="lightbulb-outline">
        <BulletList items={PROMPTS} />
      </Card>
    </Screen>
  );
}

export default function CarePlanScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useRecord('carePlan')}>
      {record => <CarePlanForm savedText={record?.data.text ?? ''} />}
    </QueryScreen>
  );
}

// The maximum height keeps the cursor above the keyboard in a long plan.
const styles = StyleSheet.create({ input: { minHeight: 160, maxHeight: 240 } });
