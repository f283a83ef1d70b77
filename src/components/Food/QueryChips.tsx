import type { ReactElement } from 'react';
import { capitaliseText, truncateText } from '../../../domain/food';
import { useOpenFoodCheck } from '../../hooks/food/useOpenFoodCheck';
import Chip from '../Chip';
import type { IconName } from '../Icon';
import Stack from '../Stack';

/** Each chip starts a check of its query. */
export default function QueryChips({
  queries,
  icon,
}: {
  queries: string[];
  icon: IconName;
}): ReactElement {
  const openFoodCheck = useOpenFoodCheck();
  return (
    <Stack row wrap gap="none">
      {queries.map(query => (
        <Chip
          key={query}
          label={capitaliseText(truncateText(query))}
          icon={icon}
          onPress={() => openFoodCheck(query)}
        />
      ))}
    </Stack>
  );
}
