import { useContext, type ReactElement } from 'react';
import type { Screening } from '../../../domain/safety/concern';
import { ProfileContext } from '../../context/AccountContext';
import { useHelplines } from '../../context/HelplineContext';
import Button from '../Button';
import CallTeamButton from '../CallTeamButton';
import EmergencyCallButton from './EmergencyCallButton';

interface Props {
  screening: Screening;
  /** Replaces the button for the user's own IBD team, for a conversation about someone else. */
  teamAction?: ReactElement;
}

/** The help that fits a screened message. */
export default function ConcernActions({
  screening: { concern, urgency },
  teamAction,
}: Props): ReactElement | null {
  const { openSheet } = useHelplines();
  const isPatient = useContext(ProfileContext) !== undefined;
  if (concern === 'none') return null;
  const isForTeam = concern !== 'crisis' && urgency !== 'now';
  return (
    <>
      {isForTeam && (teamAction ?? (isPatient && <CallTeamButton />))}
      {(urgency === 'now' || concern === 'urgent') && <EmergencyCallButton />}
      {concern === 'crisis' && (
        <Button label="Show helplines" icon="lifebuoy" onPress={() => openSheet(urgency)} />
      )}
    </>
  );
}
