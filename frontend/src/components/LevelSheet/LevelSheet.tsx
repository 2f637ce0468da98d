import { levelSchema, type Level, type TaskDraft } from '@duebell/core';
import { useState, type ReactElement } from 'react';

import { LEVEL_BADGES } from '../../constants/levels';
import { EscalationTimeline } from '../EscalationTimeline/EscalationTimeline';
import { FieldSheet, type ClearAction } from '../FieldSheet/FieldSheet';
import { NoticeBanner } from '../NoticeBanner/NoticeBanner';
import { OptionPicker } from '../OptionPicker/OptionPicker';

const LEVEL_TEXTS: Record<Level, { summary: string; explanation: string }> = {
  gentle: {
    summary: 'three nudges',
    explanation: "Alerts when it's due, nudges you three times, then leaves you alone.",
  },
  firm: {
    summary: 'nudges until done',
    explanation: "Alerts when it's due, then nudges you more and more often until it's done.",
  },
  breakthrough: {
    summary: 'rings an alarm',
    explanation:
      "If it's not done by the first nudge, a full-screen alarm rings until you answer. It can sound in silent mode.",
  },
};

const LEVEL_OPTIONS = levelSchema.options.map(level => ({
  value: level,
  label: `${LEVEL_BADGES[level].label}: ${LEVEL_TEXTS[level].summary}`,
}));

interface LevelSheetProps {
  draft: TaskDraft;
  clearAction?: ClearAction;
  onChange: (level: Level) => void;
  onClose: () => void;
}

export function LevelSheet({
  draft,
  clearAction,
  onChange,
  onClose,
}: LevelSheetProps): ReactElement {
  const [chosenLevel, setChosenLevel] = useState<Level | null>(null);
  const level = chosenLevel ?? draft.level;
  const { icon, tone } = LEVEL_BADGES[level];
  return (
    <FieldSheet
      title="Level"
      clearAction={clearAction}
      onDone={() => onChange(level)}
      onClose={onClose}
    >
      <OptionPicker
        accessibilityLabel="Level"
        options={LEVEL_OPTIONS}
        selectedValue={level}
        onSelect={setChosenLevel}
      />
      <NoticeBanner icon={icon} tone={tone} message={LEVEL_TEXTS[level].explanation} />
      <EscalationTimeline task={{ ...draft, level }} />
    </FieldSheet>
  );
}
