import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DailyTotal } from '../../../domain/symptoms';
import { SYMPTOM_MEASURE_OPTIONS } from '../../constants/dailyCareOptions';
import { RADII, SPACING } from '../../constants/theme';
import { describeSymptoms } from '../../helpers/dailyCare.helper';
import { formatRelativeDate } from '../../helpers/format.helper';
import { useLatestTotal } from '../../hooks/dailyCare/useSymptoms';
import { useToday } from '../../hooks/useClock';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import QueryView from '../QueryView';
import Stack from '../Stack';
import Touchable from '../Touchable';

function DailyFigures({ total }: { total: DailyTotal }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={describeSymptoms(total)}
      accessibilityHint="Opens the symptom log"
      onPress={() => navigation.navigate('Symptoms')}
      style={styles.figures}
    >
      <Stack row wrap gap="xs" justify="space-between">
        {SYMPTOM_MEASURE_OPTIONS.map(({ value: measure, label }) => (
          <Stack key={measure} gap="none" align="center" style={styles.figure}>
            <AppText variant="heading">
              {total[measure]}
              {measure !== 'stoolCount' && (
                <AppText variant="caption" color="muted">
                  /10
                </AppText>
              )}
            </AppText>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </Stack>
        ))}
      </Stack>
      {total.blood && <Badge label="Blood logged" tone="danger" icon="water" />}
    </Touchable>
  );
}

export default function SymptomsCard(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const query = useLatestTotal();
  return (
    <Card
      title="Symptoms"
      icon="notebook-outline"
      accessory={
        query.data && (
          <AppText variant="caption" color="muted">
            {formatRelativeDate(query.data.date, today)}
          </AppText>
        )
      }
    >
      <QueryView query={query}>
        {total =>
          total ? (
            <DailyFigures total={total} />
          ) : (
            <AppText color="muted">No entries yet — log your first day.</AppText>
          )
        }
      </QueryView>
      <Button
        label="Log symptoms"
        icon="plus"
        onPress={() => navigation.navigate('SymptomEntry')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  figures: { gap: SPACING.sm },
  figure: {
    minWidth: '23.5%',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
