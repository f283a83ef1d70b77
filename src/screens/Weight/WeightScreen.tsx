import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import ChartCard from '../../components/Weight/ChartCard';
import LossWatch from '../../components/Weight/LossWatch';
import PendingScreen from '../../components/Screen/PendingScreen';
import ReadingRow from '../../components/Weight/ReadingRow';
import SummaryCard from '../../components/Weight/SummaryCard';
import { SPACING } from '../../constants/theme';
import { usePagedRecords } from '../../hooks/useRecords';
import { useWeightOverview } from '../../hooks/weight/useWeightHistory';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';

export default function WeightScreen(): ReactElement {
  const navigation = useNavigation();
  const preferencesQuery = useWeightPreferences();
  const overviewQuery = useWeightOverview();
  const recordsQuery = usePagedRecords('weight');
  const preferences = preferencesQuery.data;
  if (!preferences) return <PendingScreen title="Weight" query={preferencesQuery} />;
  if (overviewQuery.isLoading) return <PendingScreen title="Weight" query={overviewQuery} />;

  const addButton = (
    <Button label="Add reading" icon="plus" onPress={() => navigation.navigate('WeightEntry')} />
  );
  return (
    <ListScreen
      title="Weight"
      headerAction={
        <IconButton
          icon="tune-variant"
          label="Weight options"
          variant="outlined"
          onPress={() => navigation.navigate('WeightOptions')}
        />
      }
      query={recordsQuery}
      renderItem={record => <ReadingRow record={record} preferences={preferences} />}
      emptyState={
        <EmptyState
          icon="scale-bathroom"
          title="No readings yet"
          hint="With IBD, losing weight without meaning to is worth catching early. Your readings will appear on one chart with your flares and steroid courses."
        >
          <Stack gap="xs" style={styles.emptyActions}>
            {addButton}
            <Button
              label="Import from another app"
              variant="text"
              onPress={() => navigation.navigate('WeightImport')}
            />
          </Stack>
        </EmptyState>
      }
    >
      <LossWatch showsDismissed />
      <QueryView query={overviewQuery}>
        {overview =>
          overview && (
            <>
              <SummaryCard overview={overview} preferences={preferences} />
              {addButton}
              <ChartCard overview={overview} preferences={preferences} />
              <SectionHeading title="Readings" />
            </>
          )
        }
      </QueryView>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  emptyActions: { alignSelf: 'stretch', marginTop: SPACING.lg },
});
