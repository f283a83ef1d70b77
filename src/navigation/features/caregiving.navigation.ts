import type { Sharing } from '../../../domain/caregiving/sharing';
import CaregiverChatScreen from '../../screens/Caregiving/CaregiverChatScreen';
import CaregiverHubScreen from '../../screens/Caregiving/CaregiverHubScreen';
import CarePlanScreen from '../../screens/Caregiving/CarePlanScreen';
import CarePreviewScreen from '../../screens/Caregiving/CarePreviewScreen';
import EmergencyGuideScreen from '../../screens/Caregiving/EmergencyGuideScreen';
import InviteCaregiverScreen from '../../screens/Caregiving/InviteCaregiverScreen';
import PatientScreen from '../../screens/Caregiving/PatientScreen';
import PatientsScreen from '../../screens/Caregiving/PatientsScreen';
import type { FeatureNavigation, ScreenMap } from '../navigation.type';

export type CaregivingParamList = {
  CaregiverHub: undefined;
  InviteCaregiver: undefined;
  CarePlan: undefined;
  CarePreview: Sharing;
  Patients: undefined;
  Patient: { patientId: string };
  CaregiverChat: { patientId: string };
  /** Without a patient, it shows the bundled text alone. */
  EmergencyGuide: { patientId: string } | undefined;
};

/** The screens for caring for someone, which need no patient profile. */
export const CAREGIVER_SCREENS: ScreenMap = {
  Patients: PatientsScreen,
  Patient: PatientScreen,
  CaregiverChat: CaregiverChatScreen,
  EmergencyGuide: EmergencyGuideScreen,
};

export const caregivingNavigation: FeatureNavigation = {
  screens: {
    CaregiverHub: CaregiverHubScreen,
    InviteCaregiver: InviteCaregiverScreen,
    CarePlan: CarePlanScreen,
    CarePreview: CarePreviewScreen,
    ...CAREGIVER_SCREENS,
  },
  homeTiles: [
    {
      route: 'CaregiverHub',
      title: 'Caregivers',
      description: 'Share a care plan',
      icon: 'account-heart-outline',
    },
  ],
};
