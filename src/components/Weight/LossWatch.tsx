import type { ReactElement } from 'react';
import { useLossWatch } from '../../hooks/weight/useLossWatch';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';
import ConfirmReadingCard from './ConfirmReadingCard';
import LossCard from './LossCard';
import RapidDropCard from './RapidDropCard';

interface Props {
  /** Also shows findings that the user has dismissed, each as one row. */
  showsDismissed?: boolean;
}

export default function LossWatch({ showsDismissed = false }: Props): ReactElement | null {
  const preferences = useWeightPreferences().data;
  const { loss, rapidDrop, readingToConfirm } = useLossWatch(preferences);
  if (!preferences) return null;
  return (
    <>
      {readingToConfirm && (
        <ConfirmReadingCard reading={readingToConfirm} preferences={preferences} />
      )}
      {rapidDrop && (showsDismissed || !rapidDrop.answer || rapidDrop.answer === 'signs') && (
        <RapidDropCard finding={rapidDrop} preferences={preferences} />
      )}
      {loss && (showsDismissed || !loss.answer) && (
        <LossCard finding={loss} preferences={preferences} />
      )}
    </>
  );
}
