import { toggleItem } from '../../../domain/collections';
import type { MindSettings } from '../../../domain/records/kinds/mind';
import { useStore } from '../../context/AccountContext';
import { useToastOnError } from '../useAction';
import { useRecord } from '../useRecords';

type IdListField = 'favouriteAffirmationIds' | 'hiddenAffirmationIds' | 'pinnedThoughtIds';

interface MindSettingsControls {
  /** Empty while loading and after a failed read, so that the tools run on their defaults. */
  settings: MindSettings;
  isLoading: boolean;
  saveSettings(changes: MindSettings): Promise<void>;
  toggleId(field: IdListField, id: string): Promise<void>;
}

export function useMindSettings(): MindSettingsControls {
  const store = useStore();
  const { data: record, isLoading } = useRecord('mindSettings');
  const saveSettings = useToastOnError((changes: MindSettings) =>
    store.upsert('mindSettings', changes),
  );
  const toggleId = useToastOnError(async (field: IdListField, id: string) => {
    const ids = (await store.get('mindSettings'))?.data[field] ?? [];
    await saveSettings({ [field]: toggleItem(ids, id) });
  });
  return { settings: record?.data ?? {}, isLoading, saveSettings, toggleId };
}
