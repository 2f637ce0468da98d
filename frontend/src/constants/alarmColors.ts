/** The Alarm screen looks the same in light and dark. */
export const ALARM_COLORS = {
  background: '#7F1D1D',
  text: '#FFFFFF',
  mutedText: '#FECACA',
  overlay: 'rgba(255, 255, 255, 0.14)',
  faintOverlay: 'rgba(255, 255, 255, 0.08)',
};
