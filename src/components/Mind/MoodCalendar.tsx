import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitIntoChunks } from '../../../domain/collections';
import type { MoodDay } from '../../../domain/mind/moodHistory';
import type { FlareStatus } from '../../../domain/records/kinds/profile';
import { FLARE_STATUS_OPTIONS } from '../../constants/profileOptions';
import { SPACING } from '../../constants/theme';
import { TONES, type Tone } from '../../constants/tones';
import { MOODS } from '../../data/mindOptions';
import { formatDate } from '../../helpers/format.helper';
import { useMoodDays } from '../../hooks/mind/useMood';
import { useColors } from '../../hooks/useTheme';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import QueryView from '../QueryView';
import Stack from '../Stack';

const DAYS_PER_WEEK = 7;
const FLARE_TONES: Record<FlareStatus, Tone> = {
  remission: 'safe',
  mild: 'caution',
  flare: 'danger',
};

function DayCell({ day: { date, mood, flareStatus } }: { day: MoodDay }): ReactElement {
  const { foreground, background } = TONES[flareStatus ? FLARE_TONES[flareStatus] : 'neutral'];
  const backgroundColor = useColors()[background];
  const status = FLARE_STATUS_OPTIONS.find(({ value }) => value === flareStatus);
  const label = [formatDate(date), mood ? MOODS[mood].label : 'no check-in', status?.label]
    .filter(Boolean)
    .join(', ');
  return (
    <Stack
      fill
      gap="none"
      align="center"
      accessible
      role="img"
      aria-label={label}
      style={[styles.cell, { backgroundColor }]}
    >
      <Stack row gap="none">
        <AppText variant="caption" color={foreground} maxFontSizeMultiplier={1.2}>
          {format(parseISO(date), 'd')}
        </AppText>
        {status?.icon && flareStatus !== 'remission' && (
          <Icon name={status.icon} size={12} color={foreground} />
        )}
      </Stack>
      <Icon name={mood ? MOODS[mood].icon : 'circle-small'} color={foreground} />
    </Stack>
  );
}

/** Each day shows the mood as an icon on the colour of the flare status. */
export default function MoodCalendar({ weekCount }: { weekCount: number }): ReactElement {
  return (
    <QueryView query={useMoodDays(weekCount * DAYS_PER_WEEK)}>
      {days => (
        <Stack gap="xs">
          <Stack row gap="xs" aria-hidden>
            {days.slice(0, DAYS_PER_WEEK).map(({ date }) => (
              <AppText
                key={date}
                variant="caption"
                color="muted"
                align="center"
                fill
                maxFontSizeMultiplier={1.2}
              >
                {format(parseISO(date), 'EEEEEE')}
              </AppText>
            ))}
          </Stack>
          {splitIntoChunks(days, DAYS_PER_WEEK).map(week => (
            <Stack key={week[0].date} row gap="xs">
              {week.map(day => (
                <DayCell key={day.date} day={day} />
              ))}
            </Stack>
          ))}
          <Stack row wrap gap="xs" testID="mood-legend" style={styles.legend}>
            {FLARE_STATUS_OPTIONS.filter(({ value }) =>
              days.some(day => day.flareStatus === value),
            ).map(({ value, label, icon }) => (
              <Badge key={value} label={label} icon={icon} tone={FLARE_TONES[value]} />
            ))}
            {Object.entries(MOODS)
              .filter(([mood]) => days.some(day => day.mood === mood))
              .map(([mood, { label, icon }]) => (
                <Badge key={mood} label={label} icon={icon} />
              ))}
          </Stack>
        </Stack>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
  legend: { marginTop: SPACING.xs },
});
