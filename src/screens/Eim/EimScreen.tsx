import { useState, type ReactElement } from 'react';
import type { Eim } from '../../../domain/records/kinds/dailyCare';
import Button from '../../components/Button';
import EimRow from '../../components/Eim/EimRow';
import SeverityChartCard from '../../components/Eim/SeverityChartCard';
import EmptyState from '../../components/EmptyState';
import ChoiceField from '../../components/Form/ChoiceField';
import ListScreen from '../../components/Screen/ListScreen';
import { EIM_AREA_OPTIONS } from '../../constants/dailyCareOptions';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { Option } from '../../types/option.type';

const FILTER_OPTIONS: Option<Eim['area'] | undefined>[] = [
  { value: undefined, label: 'All' },
  ...EIM_AREA_OPTIONS,
];

export default function EimScreen({ navigation }: ScreenProps<'Eim'>): ReactElement {
  const [area, setArea] = useState<Eim['area']>();
  const query = usePagedRecords('eim', { partition: area });
  const records = query.data ?? [];
  // The previous area's records stay in the query while the new ones load.
  const hasAreaHistory = records.length > 0 && records.every(({ data }) => data.area === area);

  function addEntry(): void {
    // The filter would hide a new entry of another area.
    setArea(undefined);
    navigation.navigate('EimEntry');
  }

  return (
    <ListScreen
      title="Beyond the gut"
      query={query}
      renderItem={record => <EimRow record={record} />}
      emptyState={
        <EmptyState
          icon="human"
          title={area ? 'Nothing logged for this area' : 'Nothing logged yet'}
          hint="IBD can also affect the joints, skin, eyes, mouth and liver. Doctors call these extra-intestinal manifestations (EIMs). Log them here to show your team."
        />
      }
      footer={<Button label="Add entry" icon="plus" onPress={addEntry} />}
    >
      {(records.length > 0 || area !== undefined) && (
        <ChoiceField
          label="History by area"
          options={FILTER_OPTIONS}
          value={area}
          onChange={setArea}
        />
      )}
      {hasAreaHistory && <SeverityChartCard records={records} />}
    </ListScreen>
  );
}
