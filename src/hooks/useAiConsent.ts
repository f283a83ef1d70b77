import type { RecordData } from '../../domain/records';
import { useRecord } from './useRecords';

/** Undefined while loading, and until the user has answered the consent dialog. */
export function useAiConsent(): RecordData<'preferences'>['aiConsent'] {
  return useRecord('preferences').data?.data.aiConsent;
}
