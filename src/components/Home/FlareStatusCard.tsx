import type { ReactElement } from 'react';
import type { FlareStatus } from '../../../domain/records/kinds/profile';
import { FLARE_STATUS_OPTIONS } from '../../constants/profileOptions';
import { useProfile } from '../../context/AccountContext';
import { useSetFlareStatus } from '../../hooks/useSetFlareStatus';
import AppText from '../AppText';
import Card from '../Card';
import SegmentedControl from '../Form/SegmentedControl';

const STATUS_NOTES: Record<FlareStatus, string> = {
  remission: 'Food checks favour variety while things are settled.',
  mild: 'Food checks take extra care with rough, spicy and fizzy things.',
  flare: 'Food checks are at their strictest. Let your IBD team know about a new flare.',
};

export default function FlareStatusCard(): ReactElement {
  const { flareStatus } = useProfile().data;
  const setFlareStatus = useSetFlareStatus();
  return (
    <Card title="How is your gut today?" gap="sm">
      <SegmentedControl
        label="Flare status"
        options={FLARE_STATUS_OPTIONS}
        value={flareStatus}
        onChange={setFlareStatus}
      />
      <AppText variant="caption" color="muted">
        {STATUS_NOTES[flareStatus]}
      </AppText>
    </Card>
  );
}
