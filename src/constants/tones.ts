import type { IconName } from '../components/Icon';
import type { ColorName } from './theme';

export type Tone = 'neutral' | 'info' | 'safe' | 'caution' | 'danger';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName; icon: IconName }> =
  {
    neutral: { foreground: 'muted', background: 'raised', icon: 'information-outline' },
    info: { foreground: 'info', background: 'infoSurface', icon: 'information-outline' },
    safe: { foreground: 'safe', background: 'safeSurface', icon: 'check-circle' },
    caution: { foreground: 'caution', background: 'cautionSurface', icon: 'alert' },
    danger: { foreground: 'danger', background: 'dangerSurface', icon: 'alert-circle' },
  };
