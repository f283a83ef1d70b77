import type { ReactElement } from 'react';
import type { LabStatus, LabValue } from '../../../domain/labs/findLabValues';
import AppText from '../AppText';
import Badge, { type BadgeProps } from '../Badge';
import Stack from '../Stack';

const STATUS_BADGES: Record<LabStatus, BadgeProps> = {
  high: { label: 'High', tone: 'caution', icon: 'arrow-up' },
  low: { label: 'Low', tone: 'caution', icon: 'arrow-down' },
  inRange: { label: 'In range', tone: 'safe', icon: 'check' },
  unclear: { label: 'Unclear', icon: 'help-circle-outline' },
  noRange: { label: 'No range', icon: 'help-circle-outline' },
};

interface Props {
  value: LabValue;
  meaning?: string;
}

export default function LabValueRow({
  value: { line, name, reading, status },
  meaning,
}: Props): ReactElement {
  const isParsed = reading !== undefined && status !== 'unclear';
  return (
    <Stack gap="xs">
      <Stack row gap="sm" align="flex-start">
        <AppText variant="label" fill>
          {isParsed ? name : line}
        </AppText>
        <Badge {...STATUS_BADGES[status]} />
      </Stack>
      {isParsed && (
        <AppText color="muted">
          {`${reading.value} ${reading.unit.replace(/^x? ?10/i, '× 10')}`.trim()}
          {reading.range !== undefined && ` (range ${reading.range})`}
        </AppText>
      )}
      {meaning !== undefined && <AppText>{meaning}</AppText>}
    </Stack>
  );
}
