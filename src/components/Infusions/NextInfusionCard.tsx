import type { ReactElement } from 'react';
import { getInfusionReminderTime } from '../../../domain/doses/reminderPlan';
import type { Infusion } from '../../../domain/records/kinds/dailyCare';
import { getDatePart } from '../../../domain/time/localTime';
import {
  formatRelativeDate,
  formatRelativeDateTime,
  formatTime,
} from '../../helpers/format.helper';
import { useCurrentMinute } from '../../hooks/useClock';
import AppText from '../AppText';
import Card from '../Card';
import ReminderPermissionNotice from '../Medications/ReminderPermissionNotice';
import Stack from '../Stack';
import SummaryTile from '../SummaryTile';

export default function NextInfusionCard({ infusion }: { infusion: Infusion }): ReactElement {
  const now = useCurrentMinute();
  const today = getDatePart(now);
  const { at, drug, site, reminderSet } = infusion;
  const reminderAt = getInfusionReminderTime(at);
  const hasPendingReminder = reminderSet && reminderAt > now;
  return (
    <>
      <Card variant="summary">
        <Stack gap="none" accessible>
          <AppText variant="caption" color="onSummaryMuted">
            Next infusion
          </AppText>
          <AppText variant="title" color="summaryFigure">
            {formatRelativeDate(at, today)}
          </AppText>
          <AppText color="onSummary">
            {[formatTime(at), drug, site].filter(Boolean).join(' · ')}
          </AppText>
        </Stack>
        {hasPendingReminder && (
          <Stack row>
            <SummaryTile label="Reminder" value={formatRelativeDateTime(reminderAt, today)} />
          </Stack>
        )}
      </Card>
      {hasPendingReminder && <ReminderPermissionNotice />}
    </>
  );
}
