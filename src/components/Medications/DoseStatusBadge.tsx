import type { ReactElement } from 'react';
import type { DoseStatus } from '../../../domain/doses/doseStatus';
import Badge, { type BadgeProps } from '../Badge';

const BADGES: Record<DoseStatus, BadgeProps> = {
  upcoming: { label: 'Later', icon: 'clock-outline' },
  due: { label: 'Due', tone: 'info', icon: 'bell-outline' },
  missed: { label: 'Missed', tone: 'caution', icon: 'alert-outline' },
  taken: { label: 'Taken', tone: 'safe', icon: 'check' },
  takenLate: { label: 'Taken late', tone: 'safe', icon: 'check' },
  skipped: { label: 'Skipped', icon: 'debug-step-over' },
};

export default function DoseStatusBadge({ status }: { status: DoseStatus }): ReactElement {
  return <Badge {...BADGES[status]} />;
}
