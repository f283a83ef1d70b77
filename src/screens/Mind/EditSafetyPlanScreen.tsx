import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import PlanContactsField from '../../components/Mind/PlanContactsField';
import QueryScreen from '../../components/Screen/QueryScreen';
import Screen from '../../components/Screen/Screen';
import Stack from '../../components/Stack';
import { SAFETY_PLAN_STEPS } from '../../data/safetyPlanSteps';
import { useSafetyPlanForm } from '../../hooks/mind/useSafetyPlanForm';
import { useRecord } from '../../hooks/useRecords';
import type { StoredRecord } from '../../types/record.type';

const TITLE = 'Write my plan';

function SafetyPlanForm({
  record,
}: {
  record: StoredRecord<'safetyPlan'> | undefined;
}): ReactElement {
  const form = useSafetyPlanForm(record, useNavigation().goBack);
  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} />}>
      <AppText color="muted">Use your own words. Any step can wait for another day.</AppText>
      <Stack gap="xl">
        {SAFETY_PLAN_STEPS.map((step, index) => {
          const labelProps = { label: `${index + 1}. ${step.title}`, hint: step.hint };
          return step.type === 'text' ? (
            <TextField
              key={step.field}
              multiline
              {...labelProps}
              {...form.getFieldProps(step.field)}
            />
          ) : (
            <PlanContactsField
              key={step.field}
              contactNoun={step.contactNoun}
              {...labelProps}
              {...form.getFieldProps(step.field)}
            />
          );
        })}
      </Stack>
    </Screen>
  );
}

export default function EditSafetyPlanScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useRecord('safetyPlan')}>
      {record => <SafetyPlanForm record={record} />}
    </QueryScreen>
  );
}
