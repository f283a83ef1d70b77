import EimEntryScreen from '../../screens/Eim/EimEntryScreen';
import EimScreen from '../../screens/Eim/EimScreen';
import InfusionEntryScreen from '../../screens/Infusions/InfusionEntryScreen';
import InfusionsScreen from '../../screens/Infusions/InfusionsScreen';
import DrugLookupScreen from '../../screens/Medications/DrugLookupScreen';
import MedicationEntryScreen from '../../screens/Medications/MedicationEntryScreen';
import MedicationsScreen from '../../screens/Medications/MedicationsScreen';
import SymptomEntryScreen from '../../screens/Symptoms/SymptomEntryScreen';
import SymptomsScreen from '../../screens/Symptoms/SymptomsScreen';
import type { FeatureNavigation } from '../navigation.type';

/** An entry screen edits the record `id`, and adds a record without one. */
export type DailyCareParamList = {
  Symptoms: undefined;
  SymptomEntry: { id: string } | undefined;
  Medications: undefined;
  /** `name` is the initial name of a new medicine. */
  MedicationEntry: { id?: string; name?: string } | undefined;
  DrugLookup: undefined;
  Infusions: undefined;
  InfusionEntry: { id: string } | undefined;
  Eim: undefined;
  EimEntry: { id: string } | undefined;
};

export const dailyCareNavigation: FeatureNavigation = {
  screens: {
    Symptoms: SymptomsScreen,
    SymptomEntry: SymptomEntryScreen,
    Medications: MedicationsScreen,
    MedicationEntry: MedicationEntryScreen,
    DrugLookup: DrugLookupScreen,
    Infusions: InfusionsScreen,
    InfusionEntry: InfusionEntryScreen,
    Eim: EimScreen,
    EimEntry: EimEntryScreen,
  },
  homeTiles: [
    {
      route: 'Symptoms',
      title: 'Symptom log',
      description: 'Entries and chart',
      icon: 'notebook-outline',
    },
    { route: 'Medications', title: 'Medications', description: 'Doses and lookup', icon: 'pill' },
    { route: 'Infusions', title: 'Infusions', description: 'Appointments', icon: 'iv-bag' },
    {
      route: 'Eim',
      title: 'Beyond the gut',
      description: 'Joints, skin, eyes',
      icon: 'human',
    },
  ],
  logShortcuts: [
    {
      route: 'SymptomEntry',
      title: 'Symptoms',
      description: 'Stools, pain, urgency and fatigue',
      icon: 'notebook-outline',
    },
    { route: 'Medications', title: 'Dose', description: 'Mark it taken or skipped', icon: 'pill' },
  ],
};
