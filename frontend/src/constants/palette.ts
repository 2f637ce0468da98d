export type Tone = 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  border: string;
  /** The outline of a control, with a contrast of at least 3:1 on `surface`. */
  controlBorder: string;
  text: string;
  mutedText: string;
  /** Rings and switches. Too light for text in the light palette. */
  accent: string;
  /** Filled buttons, links and icons. */
  action: string;
  onAction: string;
  header: string;
  onHeader: string;
  switchThumb: string;
  scrim: string;
  cardShadow: string;
  tones: Record<Tone, { background: string; text: string }>;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F9FAF9',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#8A919E',
  text: '#111827',
  mutedText: '#5F6774',
  accent: '#10B981',
  action: '#047857',
  onAction: '#FFFFFF',
  header: '#D1FAE5',
  onHeader: '#065F46',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(11, 17, 13, 0.45)',
  cardShadow: '0 4px 12px rgba(17, 24, 39, 0.06)',
  tones: {
    success: { background: '#D1FAE5', text: '#065F46' },
    warning: { background: '#FEF3C7', text: '#92400E' },
    danger: { background: '#FEE2E2', text: '#B91C1C' },
    neutral: { background: '#EEF0F2', text: '#4B5563' },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0B110D',
  surface: '#15201A',
  border: '#273F32',
  controlBorder: '#6B7C72',
  text: '#F9FAFB',
  mutedText: '#9CA3AF',
  accent: '#34D399',
  action: '#34D399',
  onAction: '#0B110D',
  header: '#064E3B',
  onHeader: '#D1FAE5',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  tones: {
    success: { background: '#064E3B', text: '#D1FAE5' },
    warning: { background: '#422A0B', text: '#FCD34D' },
    danger: { background: '#451A1A', text: '#FCA5A5' },
    neutral: { background: '#273F32', text: '#D1D5DB' },
  },
};

/** The bars of the escalation timeline, the same in both palettes. */
export const ESCALATION_COLORS = {
  headsUp: '#A7F3D0',
  due: '#10B981',
  nudge: '#FBBF24',
  lateNudge: '#F97316',
  alarm: '#EF4444',
};
