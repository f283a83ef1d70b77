import type { ReactElement } from 'react';
import { getLatestInfusionPerDrug } from '../../../domain/medicines/currentMedicines';
import type { Infusion } from '../../../domain/records/kinds/dailyCare';
import { formatDate } from '../../helpers/format.helper';
import { useToggleInfusionDrug } from '../../hooks/dailyCare/useInfusions';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Stack from '../Stack';

export default function InfusionDrugsCard({
  infusions,
}: {
  infusions: Infusion[];
}): ReactElement | null {
  const toggleDrug = useToggleInfusionDrug();
  const latestInfusions = getLatestInfusionPerDrug(infusions);
  if (latestInfusions.length === 0) return null;
  return (
    <Card>
      {latestInfusions.map(infusion => {
        const { drug, drugStoppedOn } = infusion;
        const label = drugStoppedOn ? 'Mark as current' : 'Mark as stopped';
        return (
          <Stack key={drug} gap="xs">
            <ListRow
              icon="iv-bag"
              title={drug}
              subtitle={
                drugStoppedOn
                  ? `Stopped ${formatDate(drugStoppedOn)}`
                  : 'A current medicine, shown on your SOS card'
              }
            />
            <Button
              label={label}
              accessibilityLabel={`${label}: ${drug}`}
              variant="neutral"
              onPress={() => toggleDrug(infusion)}
            />
          </Stack>
        );
      })}
    </Card>
  );
}
