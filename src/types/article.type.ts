import type { IconName } from '../components/Icon';

export interface Article {
  id: string;
  title: string;
  summary: string;
  icon: IconName;
  /** Paragraphs on what happens and why. */
  explanation: string[];
  tips: string[];
  teamQuestions: string[];
  /** Signs by urgency: emergency care, same-day advice, or an appointment. */
  warningSigns: { now?: string[]; today?: string[]; soon: string[] };
  sources: string[];
}
