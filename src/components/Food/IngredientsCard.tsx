import { useState, type ReactElement } from 'react';
import {
  capitaliseText,
  truncateText,
  type FoodEstimate,
  type RatedItem,
} from '../../../domain/food';
import { SPACING } from '../../constants/theme';
import { formatCount } from '../../helpers/format.helper';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import RatingBadge from '../RatingBadge';
import Stack from '../Stack';

function describeItem({ label, foodName, isAssumed }: RatedItem): string | undefined {
  if (isAssumed) return 'Assumed by the AI';
  return label.toLowerCase().includes(foodName.toLowerCase()) ? undefined : `Rated as ${foodName}`;
}

function ItemRow({ item, isRated }: { item: RatedItem; isRated: boolean }): ReactElement {
  const { label, rating, ingredients } = item;
  const [isExpanded, setIsExpanded] = useState(
    ingredients.some(ingredient => ingredient.rating !== 'safe'),
  );
  const isDish = ingredients.length > 0 && isRated;
  return (
    <Stack gap="none">
      <ListRow
        title={capitaliseText(label)}
        subtitle={describeItem(item)}
        onPress={isDish ? () => setIsExpanded(!isExpanded) : undefined}
        trailing={<RatingBadge rating={isRated ? rating : 'unknown'} />}
      >
        {isDish && (
          <Stack row gap="xs">
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
            <AppText variant="caption" color="accent" fill>
              {`${isExpanded ? 'Hide' : 'Show'} ${formatCount(ingredients.length, 'ingredient')}`}
            </AppText>
          </Stack>
        )}
      </ListRow>
      {isDish && isExpanded && (
        <Stack gap="sm" style={{ paddingLeft: SPACING.lg, paddingBottom: SPACING.sm }}>
          {ingredients.map((ingredient, index) => (
            <Stack key={index} row gap="sm">
              <AppText color="muted" fill>
                {capitaliseText(ingredient.name) + (ingredient.isOptional ? ' (sometimes)' : '')}
              </AppText>
              <RatingBadge rating={ingredient.rating} />
            </Stack>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

export default function IngredientsCard({
  estimate,
}: {
  estimate: FoodEstimate;
}): ReactElement | null {
  const { items, excluded, unrecognised, corrections } = estimate;
  if (items.length + excluded.length + unrecognised.length === 0) return null;
  const hasAssumedItems = items.some(({ isAssumed }) => isAssumed);
  return (
    <Card title="What we understood" icon="format-list-checks" gap="xs" testID="food-ingredients">
      {items.map((item, index) => (
        <ItemRow key={index} item={item} isRated={!item.isUncertain || item.rating !== 'safe'} />
      ))}
      {excluded.map((name, index) => (
        <ListRow
          key={index}
          title={capitaliseText(name)}
          trailing={<Badge label="Left out" icon="minus-circle" />}
        />
      ))}
      {unrecognised.map((text, index) => (
        <ListRow
          key={index}
          title={`"${truncateText(text)}"`}
          subtitle="Not in our food list"
          trailing={
            hasAssumedItems ? (
              <Badge label="AI's guess" icon="creation" />
            ) : (
              <RatingBadge rating="unknown" />
            )
          }
        />
      ))}
      {corrections.length > 0 && (
        <AppText variant="caption" color="muted">
          {`We read ${corrections.map(({ typed, name }) => `"${typed}" as ${name}`).join(', ')}.`}
        </AppText>
      )}
    </Card>
  );
}
