import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/Screen/ListScreen';
import { formatDate } from '../../helpers/format.helper';
import { usePagedRecords } from '../../hooks/useRecords';

export default function WeightScreen(): ReactElement {
  return (
    <ListScreen
      title="Weight"
      query={usePagedRecords('weight')}
      emptyState={<EmptyState icon="scale-bathroom" title="No readings yet" />}
      renderItem={({ data }) => <ListRow title={`${data.kg} kg`} subtitle={formatDate(data.at)} />}
    />
  );
}
