import type { ReactElement } from 'react';
import type { MedicineSuggestion } from '../../../domain/contracts/medicines';
import { SPACING } from '../../constants/theme';
import { useMedicineSuggestions } from '../../hooks/dailyCare/useMedicineSuggestions';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import ListRow from '../ListRow';

interface Props {
  query: string;
  onSelect(suggestion: MedicineSuggestion): void;
}

export default function AiSuggestions({ query, onSelect }: Props): ReactElement {
  const { suggestions, statusText, requestSuggestions } = useMedicineSuggestions(query);
  return (
    <>
      {suggestions.map(suggestion => (
        <ListRow key={suggestion.name} title={suggestion.name} onPress={() => onSelect(suggestion)}>
          <Badge label="AI-assisted" tone="info" icon="creation" />
        </ListRow>
      ))}
      {statusText !== undefined && (
        <AppText variant="caption" color="muted" style={{ marginTop: SPACING.xs }}>
          {statusText}
        </AppText>
      )}
      {requestSuggestions && (
        <Button
          label="Find more with AI"
          icon="creation"
          variant="text"
          onPress={requestSuggestions}
        />
      )}
    </>
  );
}
