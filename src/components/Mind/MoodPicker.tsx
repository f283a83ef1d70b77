import type { ReactElement } from 'react';
import type { Mood } from '../../../domain/records/kinds/mind';
import { RADII, SPACING } from '../../constants/theme';
import { MOODS } from '../../data/mindOptions';
import { formatTime } from '../../helpers/format.helper';
import { useMoodCheckIn } from '../../hooks/mind/useMood';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Stack from '../Stack';
import Touchable from '../Touchable';

export default function MoodPicker(): ReactElement {
  const styles = useStyles();
  const checkIn = useMoodCheckIn();
  const latestCheckIn = useRecords('moodCheckIn', { from: useToday(), limit: 1 }).data?.[0]?.data;
  return (
    <Card title="How are you right now?" variant="summary">
      <Stack row wrap gap="sm" align="stretch">
        {Object.entries(MOODS).map(([mood, { label, icon }]) => (
          <Touchable
            key={mood}
            aria-label={label}
            onPress={() => checkIn(mood as Mood)}
            style={styles.tile}
          >
            <Icon name={icon} size={26} color="summaryFigure" />
            <AppText variant="captionBold" color="onSummary" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Stack>
      <AppText variant="caption" color="onSummaryMuted">
        {latestCheckIn
          ? `Saved at ${formatTime(latestCheckIn.at)}: ${MOODS[latestCheckIn.mood].label}`
          : 'One tap saves it and opens a tool.'}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.summaryTile,
  },
}));
