import { useState, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import BulletList from '../../components/BulletList';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/Form/SearchField';
import ListRow from '../../components/ListRow';
import RatingBadge from '../../components/RatingBadge';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import SyncMark from '../../components/SyncMark';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { useFoodCheck } from '../../hooks/food/useFoodCheck';
import { useToday } from '../../hooks/useClock';
import { usePagedRecords } from '../../hooks/useRecords';

export default function FoodScreen(): ReactElement {
  const today = useToday();
  const [text, setText] = useState('');
  const { run, result, isPending, error } = useFoodCheck();
  return (
    <ListScreen
      title="Food check"
      query={usePagedRecords('foodCheck')}
      emptyState={
        <EmptyState
          icon="history"
          title="No checks yet"
          hint="Foods that you check are kept here."
        />
      }
      renderItem={({ data, syncState }) => (
        <Card variant="rows" testID="food-history-entry">
          <ListRow
            title={data.query}
            subtitle={formatRelativeDateTime(data.at, today)}
            trailing={<RatingBadge rating={data.rating} />}
          >
            <SyncMark syncState={syncState} />
          </ListRow>
        </Card>
      )}
    >
      <SearchField
        label="Food or meal"
        placeholder="What would you like to eat?"
        value={text}
        onChange={setText}
        onSubmitEditing={() => run(text)}
      />
      <Button label="Check" isLoading={isPending} onPress={() => run(text)} />
      <Banner tone="danger" message={error} />
      {result && (
        <Card title={result.query} testID="food-result">
          <RatingBadge rating={result.rating} isLarge />
          {result.source === 'offlineEstimate' && <Badge label="offline estimate" />}
          <BulletList items={result.reasons} />
          <AppText color="muted">{result.tip}</AppText>
          <Disclaimer />
        </Card>
      )}
      <SectionHeading title="History" />
    </ListScreen>
  );
}
