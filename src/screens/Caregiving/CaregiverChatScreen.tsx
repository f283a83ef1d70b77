import { useState, type ReactElement } from 'react';
import type { LinkedPatient } from '../../../domain/contracts/caregiving';
import AppText from '../../components/AppText';
import CallButton from '../../components/CallButton';
import PatientGate from '../../components/Caregiving/PatientGate';
import ChatView from '../../components/Chat/ChatView';
import Disclaimer from '../../components/Disclaimer';
import { useCaregiverChat } from '../../hooks/caregiving/useCaregiverChat';
import { usePatientList } from '../../hooks/caregiving/usePatients';
import type { ScreenProps } from '../../navigation/navigation.type';

const SUGGESTED_PROMPTS = [
  'How can I help on a bad day?',
  'What could I cook during a flare?',
  'How do I help without taking over?',
  'How do I look after myself too?',
];

function CaregiverChat({ patientId, summary, hasAiConsent }: LinkedPatient): ReactElement {
  const chat = useCaregiverChat(patientId);
  const [text, setText] = useState<string>();
  const { displayName, doctorPhone } = summary;
  const scope = hasAiConsent
    ? 'I know only what they share with you.'
    : "They haven't turned on AI features, so I know nothing about them and my answers are general.";
  const teamAction = doctorPhone ? (
    <CallButton label="Call their IBD team" phone={doctorPhone} />
  ) : (
    <AppText color="muted">They haven't added their IBD team's number.</AppText>
  );
  return (
    <ChatView
      title={`Caring for ${displayName}`}
      greeting={`Ask me about supporting ${displayName}. ${scope} This conversation isn't saved.`}
      suggestedPrompts={SUGGESTED_PROMPTS}
      placeholder="Ask a question"
      chat={chat}
      draft={{ value: text, setValue: setText }}
      teamAction={teamAction}
    >
      <Disclaimer />
    </ChatView>
  );
}

export default function CaregiverChatScreen({ route }: ScreenProps<'CaregiverChat'>): ReactElement {
  // Re-checks the link whenever the screen or the app comes back into view.
  usePatientList();
  return <PatientGate {...route.params}>{patient => <CaregiverChat {...patient} />}</PatientGate>;
}
