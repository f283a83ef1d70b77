import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import { capitaliseText, type FoodEstimate } from '../../../domain/food';
import type { CheckInput } from '../../../domain/food/storedCheck';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../hooks/useTheme';
import AppText from '../AppText';
import Badge from '../Badge';
import BulletList from '../BulletList';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import RatingBadge, { RATING_BADGES } from '../RatingBadge';
import Stack from '../Stack';

interface Props {
  input: CheckInput;
  estimate: FoodEstimate;
  isPending: boolean;
  isUnsaved: boolean;
}

export default function RatingCard({ input, estimate, isPending, isUnsaved }: Props): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const hasAiConsent = useAiConsent() === 'granted';
  const { rating, reasons } = estimate;
  const isRated = rating !== 'unknown';

  // The model's reply can change the rating after the screen has been read out.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(RATING_BADGES[rating].label);
  }, [rating]);

  return (
    <Card testID="food-result">
      <AppText variant="heading" role="heading" numberOfLines={3}>
        {capitaliseText(input.query)}
      </AppText>
      <Stack row wrap gap="sm">
        <RatingBadge rating={rating} isLarge />
        {isRated && <Badge label={input.opinion ? 'checked with AI' : 'offline estimate'} />}
        {isRated && isUnsaved && <Badge label="not saved" />}
      </Stack>
      {isRated ? (
        <BulletList items={reasons} />
      ) : (
        <AppText>
          This isn't in our food list. Try its main ingredients, such as "lamb, rice and yogurt".
        </AppText>
      )}
      {isPending && isOnline && hasAiConsent && (
        <Stack row gap="sm">
          <ActivityIndicator color={colors.accent} aria-hidden />
          <AppText variant="caption" color="muted" fill>
            Asking the AI for a second look…
          </AppText>
        </Stack>
      )}
      <Disclaimer />
    </Card>
  );
}
