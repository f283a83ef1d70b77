import type { Profile } from '../../domain/records/kinds/profile';

// The phone numbers are in ranges that the UK regulator reserves for fiction.
export const SAMPLE_PROFILE: Profile = {
  displayName: 'Sample Patient',
  diagnosis: 'crohns',
  diagnosisYear: 2016,
  dietType: 'none',
  sex: 'female',
  country: 'GB',
  gutFactors: [],
  allergies: ['Penicillin'],
  surgeries: ['Ileocaecal resection, 2019'],
  doctorName: 'IBD nurse line',
  doctorPhone: '020 7946 0123',
  emergencyName: 'Sample Contact',
  emergencyPhone: '07700 900123',
  flareStatus: 'remission',
  disclaimerAcceptedAt: '2026-01-01T09:00:00',
};
