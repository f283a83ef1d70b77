import { useContext, type ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { CaregiverProfileContext } from '../../context/CaregiverContext';
import { useRuntime } from '../../context/RuntimeContext';
import { NONE_RECORDED, describeDiagnosis, listSosSections } from '../../helpers/sosCard.helper';
import { useToday } from '../../hooks/useClock';
import { useObservable } from '../../hooks/useObservable';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Stack from '../Stack';
import CaregiverSosLinks from './CaregiverSosLinks';
import ContactCards from './ContactCards';

export default function SosCardView(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const card = useObservable(useRuntime().session.sosCard);
  const isCaregiver = useContext(CaregiverProfileContext) !== undefined;
  if (isCaregiver) return <CaregiverSosLinks />;
  if (!card) {
    return (
      <EmptyState
        icon="card-account-details-outline"
        title="No emergency card yet"
        hint="Once you have signed in and set up your profile, your card shows here, even with no signal."
      />
    );
  }
  return (
    <>
      <Stack gap="none" accessible style={styles.identity}>
        <AppText variant="heading" color="onSos">
          {card.profile.displayName}
        </AppText>
        <AppText variant="label" color="onSos">
          {describeDiagnosis(card.profile)}
        </AppText>
      </Stack>
      <Card>
        {listSosSections(card, today).map(({ title, lines }) => (
          <Stack key={title} gap="none">
            <AppText variant="captionBold" color="muted" role="heading">
              {title}
            </AppText>
            {lines.map(({ text, detail }, index) => (
              <Stack key={index} gap="none">
                <AppText variant="subheading" selectable>
                  {text}
                </AppText>
                {detail !== undefined && <AppText>{detail}</AppText>}
              </Stack>
            ))}
            {lines.length === 0 && <AppText color="muted">{NONE_RECORDED}</AppText>}
          </Stack>
        ))}
      </Card>
      <ContactCards profile={card.profile} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  identity: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.sos },
}));
