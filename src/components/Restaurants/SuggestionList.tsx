import type { ReactElement } from 'react';
import type { suggestRestaurantsContract } from '../../../domain/contracts/aiModules';
import type { ContractResponse } from '../../../domain/contracts/contract';
import { useStore } from '../../context/AccountContext';
import { useAction, useToastOnError } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import SectionHeading from '../SectionHeading';

export default function SuggestionList({
  city,
  suggestions,
}: ContractResponse<typeof suggestRestaurantsContract>): ReactElement {
  const store = useStore();
  const savedPlaces = useRecords('restaurant').data ?? [];
  const savePlace = useAction(
    useToastOnError((name: string) => store.create('restaurant', { name, city, note: '' })),
  );
  return (
    <>
      <SectionHeading title={`Ideas in ${city}`} />
      <AppText color="muted">
        These come from AI, not a live listing. A place may have changed, closed or never existed.
      </AppText>
      {suggestions.map(({ name, reason }, index) => {
        const isSaved = savedPlaces.some(({ data }) => data.name === name && data.city === city);
        const label = isSaved ? 'Saved' : 'Save';
        return (
          <Card key={index} title={name} gap="sm">
            <Badge label="Verify before visiting" tone="caution" icon="alert" />
            <AppText>{reason}</AppText>
            <Button
              label={label}
              accessibilityLabel={`${label} ${name}`}
              icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
              variant="secondary"
              disabled={isSaved}
              onPress={() => savePlace.run(name)}
            />
          </Card>
        );
      })}
    </>
  );
}
