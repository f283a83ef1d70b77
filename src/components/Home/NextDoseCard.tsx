import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  isLogged,
  listNextDoses,
  listTodayDoses,
  type Dose,
  type DoseRecords,
} from '../../../domain/doses/doseStatus';
import { RADII, SPACING } from '../../constants/theme';
import { useDoseRecords, useNow } from '../../hooks/dailyCare/useDoses';
import { useToday } from '../../hooks/useClock';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import DosePermissionNotice from '../Medications/DosePermissionNotice';
import TimeZoneNotice from '../Medications/TimeZoneNotice';
import QueryView from '../QueryView';
import Stack from '../Stack';
import Touchable from '../Touchable';
import NextDoses from './NextDoses';

function describeProgress(doses: Dose[]): string {
  if (doses.length === 0) return 'No doses due today';
  const missedCount = doses.filter(({ status }) => status === 'missed').length;
  const progress = `Today: ${doses.filter(isLogged).length} of ${doses.length} marked`;
  return missedCount > 0 ? `${progress} · ${missedCount} missed` : progress;
}

function DoseSummary({ records }: { records: DoseRecords }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const nextDoses = listNextDoses(records, now);
  const hasNextDose = nextDoses.length > 0;
  const hasMedications = records.medications.length > 0;
  return (
    <>
      <Card variant="summary" testID="next-dose">
        {hasNextDose ? (
          <NextDoses doses={nextDoses} />
        ) : (
          <Stack gap="none">
            <AppText variant="subheading" color="onSummary" role="heading">
              Next dose
            </AppText>
            <AppText color="onSummaryMuted">
              {hasMedications
                ? 'Nothing is scheduled.'
                : 'Add your medicines to get reminders and complete your SOS card.'}
            </AppText>
          </Stack>
        )}
        {hasMedications ? (
          <Touchable
            accessibilityHint="Opens your medications"
            onPress={() => navigation.navigate('Medications')}
            style={styles.progress}
          >
            <AppText variant="caption" color="onSummary" fill>
              {describeProgress(listTodayDoses(records, now))}
            </AppText>
            <Icon name="chevron-right" color="onSummaryMuted" />
          </Touchable>
        ) : (
          <Button
            label="Add a medicine"
            icon="plus"
            variant="secondary"
            onPress={() => navigation.navigate('MedicationEntry')}
          />
        )}
      </Card>
      <TimeZoneNotice hasReminders={hasNextDose} />
      {hasNextDose && <DosePermissionNotice />}
    </>
  );
}

export default function NextDoseCard(): ReactElement {
  const query = useDoseRecords(useToday());
  return <QueryView query={query}>{records => <DoseSummary records={records} />}</QueryView>;
}

const useStyles = createThemedStyles(colors => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.summaryTile,
  },
}));
