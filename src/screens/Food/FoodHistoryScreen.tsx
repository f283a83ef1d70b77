import { useState, type ReactElement } from 'react';
import { truncateText } from '../../../domain/food';
import EmptyState from '../../components/EmptyState';
import CheckRow from '../../components/Food/CheckRow';
import SearchField from '../../components/Form/SearchField';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/Screen/ListScreen';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import { useFoodHistory } from '../../hooks/food/useFoodHistory';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';

export default function FoodHistoryScreen(): ReactElement {
  const [text, setText] = useState('');
  const history = useFoodHistory(text);
  const { data: context, ...contextState } = useFoodContext();
  const deleteWithUndo = useDeleteWithUndo();
  const rows = context && history.data?.map(check => ({ id: check.id, check, context }));
  return (
    <ListScreen
      title="Food history"
      query={{ ...(context ? history : contextState), data: rows }}
      emptyState={
        text.trim() ? (
          <EmptyState icon="magnify" title="No checks match" hint="Try a shorter word." />
        ) : (
          <EmptyState
            icon="history"
            title="No checks yet"
            hint="Foods that you check are kept here."
          />
        )
      }
      renderItem={row => (
        <CheckRow
          check={row.check}
          context={row.context}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${truncateText(row.check.data.query)}`}
              onPress={() => deleteWithUndo([row.check], 'Check deleted')}
            />
          }
        />
      )}
    >
      <SearchField
        label="Search your checks"
        placeholder="Search your checks"
        value={text}
        onChange={setText}
      />
    </ListScreen>
  );
}
