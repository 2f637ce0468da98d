import { ESCALATION_COLORS } from '../../constants/palette';
import { defineStyles } from '../../hooks/useThemedStyles';

const MAX_BAR_HEIGHT = 34;

export const buildStyles = defineStyles(() => ({
  timeline: { gap: 10 },
  stages: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1 },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', marginBottom: 5 },
  bar: { borderRadius: 6 },
  label: { fontSize: 12, lineHeight: 16 },
  headsUp: { height: 8, backgroundColor: ESCALATION_COLORS.headsUp },
  due: { height: 17, backgroundColor: ESCALATION_COLORS.due },
  nudge: { height: 26, backgroundColor: ESCALATION_COLORS.nudge },
  lateNudge: { height: MAX_BAR_HEIGHT, backgroundColor: ESCALATION_COLORS.lateNudge },
  alarm: { height: MAX_BAR_HEIGHT, backgroundColor: ESCALATION_COLORS.alarm },
}));
