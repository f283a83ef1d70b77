import type { ReactElement } from 'react';
import { formatCount } from '../../helpers/format.helper';
import type { FieldProps } from '../../types/option.type';
import FieldFrame, { type FieldLabelProps } from '../Form/FieldFrame';
import Icon from '../Icon';
import Stack from '../Stack';
import Touchable from '../Touchable';

const RATINGS = [1, 2, 3, 4, 5];

/** Tapping the selected star clears the rating. */
export default function StarRatingField({
  value = 0,
  onChange,
  ...frameProps
}: FieldProps<number | undefined> & FieldLabelProps): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Stack row gap="none" role="radiogroup" aria-label={frameProps.label}>
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? undefined : rating)}
          >
            <Icon name={rating <= value ? 'star' : 'star-outline'} size={36} color="accent" />
          </Touchable>
        ))}
      </Stack>
    </FieldFrame>
  );
}
