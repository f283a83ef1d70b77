import type { ReactElement } from 'react';
import ThoughtWizard from '../../components/Mind/ThoughtWizard';
import RecordScreen from '../../components/Screen/RecordScreen';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function ThoughtRecordScreen({
  navigation,
  route,
}: ScreenProps<'ThoughtRecord'>): ReactElement {
  const { id, feeling } = route.params ?? {};
  return (
    <RecordScreen title="Reframe" kind="thoughtRecord" id={id}>
      {record => (
        <ThoughtWizard
          record={record}
          feeling={feeling}
          onSaved={() => navigation.popTo('ThoughtJournal')}
        />
      )}
    </RecordScreen>
  );
}
