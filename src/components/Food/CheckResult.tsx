import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FoodContext } from '../../../domain/food';
import { isCheckOutdated } from '../../../domain/food/storedCheck';
import type { FoodCheckState } from '../../hooks/food/useFoodCheck';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Stack from '../Stack';
import AdviceCards from './AdviceCards';
import IngredientsCard from './IngredientsCard';
import QueryChips from './QueryChips';
import RatingCard from './RatingCard';
import StatusRatingsCard from './StatusRatingsCard';
import VerdictCard from './VerdictCard';

interface Props {
  check: FoodCheckState;
  context: FoodContext;
}

export default function CheckResult({ check, context }: Props): ReactElement {
  const navigation = useNavigation();
  const { input, estimate, isPending, isSaved, error, run } = check;
  const isRated = estimate.rating !== 'unknown';
  return (
    <>
      {/* One view for both, so that scroll anchoring does not keep a new error off screen. */}
      <Stack>
        <Banner tone="danger" message={error}>
          <Stack row gap="sm">
            <Button label="Rephrase" variant="neutral" fill onPress={navigation.goBack} />
            <Button label="Try again" variant="neutral" fill onPress={run} />
          </Stack>
        </Banner>
        <RatingCard
          input={input}
          estimate={estimate}
          isPending={isPending}
          isUnsaved={!isSaved && error !== undefined}
        />
      </Stack>
      {isCheckOutdated(input, context) && (
        <Banner message="Your status, profile or medicines have changed since this check. The rating above is worked out for today.">
          <Button label="Check again" isLoading={isPending} onPress={run} />
        </Banner>
      )}
      {estimate.unclearAllergies.length > 0 && (
        <Banner
          tone="caution"
          message="Nothing can be rated safe until each allergy in your profile names a food or a medicine."
        >
          <Button
            label="Clarify my allergies"
            variant="neutral"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Banner>
      )}
      <AdviceCards estimate={estimate} context={context} />
      <IngredientsCard estimate={estimate} />
      {!isRated && estimate.recognised.length > 0 && (
        <Card title="Did you mean" icon="magnify" gap="sm">
          <QueryChips queries={estimate.recognised} icon="magnify" />
        </Card>
      )}
      {isRated && <StatusRatingsCard input={input} context={context} />}
      {isRated && <VerdictCard estimate={estimate} context={context} />}
      {isRated && estimate.guidance.length > 0 && (
        <AppText
          variant="caption"
          color="muted"
        >{`Based on: ${estimate.guidance.join('. ')}.`}</AppText>
      )}
    </>
  );
}
