import { useState } from 'react';
import type { z } from 'zod';
import { localDateSchema } from '../../../domain/records/fields';
import { cycleNoteSchema, type CycleNote } from '../../../domain/records/kinds/caregiving';
import { getDatePart } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { formatTime } from '../../helpers/format.helper';
import type { StoredRecord } from '../../types/record.type';
import { useCurrentMinute } from '../useClock';
import { useDraftForm, type DraftForm } from '../useDraftForm';

const formSchema = cycleNoteSchema.omit({ at: true }).extend({ date: localDateSchema });

export function useCycleNoteForm(
  record: StoredRecord<'cycleNote'> | undefined,
  onSaved: () => void,
): DraftForm<z.infer<typeof formSchema>> {
  const store = useStore();
  const now = useCurrentMinute();
  const [snapshot] = useState(record);
  const { at, phase, note }: CycleNote = snapshot?.data ?? { at: now, phase: 'unsure', note: '' };
  return useDraftForm({
    draftKey: `cycleNote/${snapshot?.id ?? 'new'}`,
    schema: formSchema,
    defaultValues: { date: getDatePart(at), phase, note },
    async onSubmit({ date, ...fields }) {
      const data = { ...fields, at: `${date}T${formatTime(at)}:00` };
      await (snapshot ? store.update(snapshot, data) : store.create('cycleNote', data));
      onSaved();
    },
  });
}
