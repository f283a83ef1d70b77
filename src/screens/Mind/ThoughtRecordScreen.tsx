import type { ReactElement } from 'react';
import ThoughtWizard from '../../components/Mind/ThoughtWizard';
import QueryScreen from '../../components/Screen/QueryScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function ThoughtRecordScreen({
  navigation,
  route,
}: ScreenProps<'ThoughtRecord'>): ReactElement {
  const { id, feeling } = route.params ?? {};
  return (
    <QueryScreen title="Reframe" query={useRecord('thoughtRecord', id)}>
      {record => (
        <ThoughtWizard
          record={record}
          feeling={feeling}
          onSaved={() => navigation.popTo('ThoughtJournal')}
          onDiscarded={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
