import type { PelvicPlan } from '../../../domain/pelvicFloor/exercise';
import ArticleScreen from '../../screens/Library/ArticleScreen';
import CycleNoteScreen from '../../screens/Library/CycleNoteScreen';
import CycleNotesScreen from '../../screens/Library/CycleNotesScreen';
import PelvicFloorScreen from '../../screens/Library/PelvicFloorScreen';
import PelvicSessionScreen from '../../screens/Library/PelvicSessionScreen';
import PelvicTimerScreen from '../../screens/Library/PelvicTimerScreen';
import WomensHealthScreen from '../../screens/Library/WomensHealthScreen';
import type { FeatureNavigation } from '../navigation.type';

export type LibraryParamList = {
  WomensHealth: undefined;
  PelvicFloor: undefined;
  Article: { id: string };
  CycleNotes: undefined;
  /** Without an id, it adds a note. */
  CycleNote: { id: string } | undefined;
  PelvicTimer: undefined;
  PelvicSession: PelvicPlan;
};

export const libraryNavigation: FeatureNavigation = {
  screens: {
    WomensHealth: WomensHealthScreen,
    PelvicFloor: PelvicFloorScreen,
    Article: ArticleScreen,
    CycleNotes: CycleNotesScreen,
    CycleNote: CycleNoteScreen,
    PelvicTimer: PelvicTimerScreen,
    PelvicSession: PelvicSessionScreen,
  },
  homeTiles: [
    {
      route: 'WomensHealth',
      title: "Women's health",
      description: 'Cycle, pregnancy and bones',
      icon: 'flower-outline',
    },
    {
      route: 'PelvicFloor',
      title: 'Pelvic floor',
      description: 'Exercises and urgency',
      icon: 'timer-outline',
    },
  ],
};
