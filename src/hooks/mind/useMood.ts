import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { buildMoodDays, type MoodDay } from '../../../domain/mind/moodHistory';
import type { Mood } from '../../../domain/records/kinds/mind';
import { addLocalDays, toLocalDateTime } from '../../../domain/time/localTime';
import { useProfile, useStore } from '../../context/AccountContext';
import { useHelplines } from '../../context/HelplineContext';
import { usePorts } from '../../context/RuntimeContext';
import type { RecordStore } from '../../storage/recordStore';
import { useToastOnError } from '../useAction';
import { useToday } from '../useClock';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

/** Returns a function that opens the tool for a mood at once, then saves the check-in. */
export function useMoodCheckIn(): (mood: Mood) => Promise<void> {
  const navigation = useNavigation();
  const store = useStore();
  const { clock } = usePorts();
  const { flareStatus } = useProfile().data;
  const { openSheet } = useHelplines();
  const openToolByMood: Record<Mood, () => void> = {
    good: () => navigation.navigate('Affirmations'),
    tired: () => navigation.navigate('Affirmations', { filter: 'fatigue' }),
    anxious: () => navigation.navigate('BreathingSession', { exercise: 'belly', minutes: 2 }),
    low: () => navigation.navigate('ThoughtRecord', { feeling: 'sad' }),
    ashamed: () => navigation.navigate('ThoughtRecord', { feeling: 'ashamed' }),
    unsafe: () => openSheet(),
  };
  return useToastOnError(mood => {
    openToolByMood[mood]();
    return store.create('moodCheckIn', { at: toLocalDateTime(clock.now()), mood, flareStatus });
  });
}

/** The last `dayCount` days, oldest first. */
export function useMoodDays(dayCount: number): QueryResult<MoodDay[]> {
  const today = useToday();
  const loadDays = useCallback(
    async (store: RecordStore) => {
      const dates = Array.from({ length: dayCount }, (_unused, index) =>
        addLocalDays(today, index + 1 - dayCount),
      );
      const [checkIns, recentChanges, earlierChanges] = await Promise.all([
        store.list('moodCheckIn', { from: dates[0] }),
        store.list('flareChange', { from: dates[0] }),
        store.list('flareChange', { to: addLocalDays(dates[0], -1), limit: 1 }),
      ]);
      return buildMoodDays(
        dates,
        checkIns.map(({ data }) => data),
        [...recentChanges, ...earlierChanges].map(({ data }) => data),
      );
    },
    [today, dayCount],
  );
  return useStoreQuery(['moodCheckIn', 'flareChange'], loadDays);
}
