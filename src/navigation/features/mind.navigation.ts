import type { ChatMode } from '../../../domain/records/kinds/mind';
import ChatHistoryScreen from '../../screens/Chat/ChatHistoryScreen';
import ReframingChatScreen from '../../screens/Chat/ReframingChatScreen';
import HelplinesScreen from '../../screens/Mind/HelplinesScreen';
import type { FeatureNavigation } from '../navigation.type';

export type MindParamList = {
  Helplines: undefined;
  SafetyPlan: undefined;
  ReframingChat: { threadId: string } | undefined;
  /** `chatRoute` is the screen that opens a thread of `mode`. */
  ChatHistory: { mode: ChatMode; chatRoute: 'ReframingChat' };
};

export const mindNavigation: FeatureNavigation = {
  screens: { ReframingChat: ReframingChatScreen, ChatHistory: ChatHistoryScreen },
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
