import type { BreathingPlan } from '../../../domain/mind/breathing';
import type { ChatMode, Feeling } from '../../../domain/records/kinds/mind';
import type { DeckFilter } from '../../hooks/mind/useAffirmations';
import ChatHistoryScreen from '../../screens/Chat/ChatHistoryScreen';
import ReframingChatScreen from '../../screens/Chat/ReframingChatScreen';
import AffirmationsScreen from '../../screens/Mind/AffirmationsScreen';
import BreathingHistoryScreen from '../../screens/Mind/BreathingHistoryScreen';
import BreathingScreen from '../../screens/Mind/BreathingScreen';
import BreathingSessionScreen from '../../screens/Mind/BreathingSessionScreen';
import EditSafetyPlanScreen from '../../screens/Mind/EditSafetyPlanScreen';
import HelplinesScreen from '../../screens/Mind/HelplinesScreen';
import MoodHistoryScreen from '../../screens/Mind/MoodHistoryScreen';
import SafetyPlanScreen from '../../screens/Mind/SafetyPlanScreen';
import ThoughtJournalScreen from '../../screens/Mind/ThoughtJournalScreen';
import ThoughtRecordScreen from '../../screens/Mind/ThoughtRecordScreen';
import WriteAffirmationScreen from '../../screens/Mind/WriteAffirmationScreen';
import type { FeatureNavigation } from '../navigation.type';

export type MindParamList = {
  Helplines: undefined;
  SafetyPlan: undefined;
  EditSafetyPlan: undefined;
  Affirmations: { filter: DeckFilter; cardId?: string } | undefined;
  WriteAffirmation: undefined;
  Breathing: undefined;
  BreathingSession: BreathingPlan & { calmBefore?: number; areHapticsEnabled?: boolean };
  BreathingHistory: undefined;
  MoodHistory: undefined;
  ThoughtRecord: { id?: string; feeling?: Feeling } | undefined;
  ThoughtJournal: undefined;
  ReframingChat: { threadId: string } | undefined;
  /** `chatRoute` is the screen that opens a thread of `mode`. */
  ChatHistory: { mode: ChatMode; chatRoute: 'ReframingChat' | 'Assistant' };
};

export const mindNavigation: FeatureNavigation = {
  screens: {
    Affirmations: AffirmationsScreen,
    BreathingHistory: BreathingHistoryScreen,
    Breathing: BreathingScreen,
    BreathingSession: BreathingSessionScreen,
    EditSafetyPlan: EditSafetyPlanScreen,
    MoodHistory: MoodHistoryScreen,
    SafetyPlan: SafetyPlanScreen,
    ThoughtJournal: ThoughtJournalScreen,
    ThoughtRecord: ThoughtRecordScreen,
    WriteAffirmation: WriteAffirmationScreen,
    ReframingChat: ReframingChatScreen,
    ChatHistory: ChatHistoryScreen,
  },
  publicScreens: { Helplines: HelplinesScreen },
  homeTiles: [
    {
      route: 'Mind',
      title: 'Mind',
      description: 'Help for hard moments',
      icon: 'head-heart-outline',
    },
  ],
};
