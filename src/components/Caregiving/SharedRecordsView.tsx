import type { ReactElement } from 'react';
import { SHARED_SYMPTOM_DAYS, type SharedRecords } from '../../../domain/caregiving/sharing';
import { describeSymptoms } from '../../helpers/dailyCare.helper';
import { formatDate, formatRelativeDateTime } from '../../helpers/format.helper';
import { NONE_RECORDED } from '../../helpers/sosCard.helper';
import { listInfusionLines, listTreatmentLines } from '../../helpers/treatmentList.helper';
import { useToday } from '../../hooks/useClock';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';

function CarePlanCard({ carePlan }: Pick<SharedRecords, 'carePlan'>): ReactElement {
  return (
    <Card title="Care plan" icon="clipboard-text-outline" gap="sm">
      {carePlan?.text ? (
        <>
          <AppText selectable>{carePlan.text}</AppText>
          <AppText variant="caption" color="muted">
            Updated {formatDate(carePlan.updatedAt)}
          </AppText>
        </>
      ) : (
        <AppText color="muted">No care plan has been written yet.</AppText>
      )}
    </Card>
  );
}

function TreatmentsCard({ treatments }: Required<Pick<SharedRecords, 'treatments'>>): ReactElement {
  const today = useToday();
  const lines = [
    ...listTreatmentLines(treatments, today),
    ...listInfusionLines(treatments.infusions, today),
  ];
  return (
    <Card title="Medicines" icon="pill" gap="xs">
      {lines.map(({ name, details }, index) => (
        <ListRow key={index} title={name} subtitle={details} />
      ))}
      {lines.length === 0 && <AppText color="muted">{NONE_RECORDED}</AppText>}
    </Card>
  );
}

function RecentSymptomsCard({ symptoms }: Required<Pick<SharedRecords, 'symptoms'>>): ReactElement {
  const today = useToday();
  return (
    <Card
      title={`Symptoms, last ${SHARED_SYMPTOM_DAYS} days`}
      icon="clipboard-pulse-outline"
      gap="xs"
    >
      {symptoms.map((symptom, index) => (
        <ListRow
          key={index}
          title={formatRelativeDateTime(symptom.at, today)}
          subtitle={describeSymptoms(symptom)}
        >
          {symptom.note !== '' && <AppText>{symptom.note}</AppText>}
        </ListRow>
      ))}
      {symptoms.length === 0 && <AppText color="muted">Nothing logged in this time.</AppText>}
    </Card>
  );
}

/** Draws both the caregiver's screen and the patient's preview of it. */
export default function SharedRecordsView({
  carePlan,
  treatments,
  symptoms,
}: SharedRecords): ReactElement {
  return (
    <>
      <CarePlanCard carePlan={carePlan} />
      {treatments && <TreatmentsCard treatments={treatments} />}
      {symptoms && <RecentSymptomsCard symptoms={symptoms} />}
    </>
  );
}
