import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { CompactView } from '../CompactView/CompactView';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './SegmentedControl.styles';

interface SegmentedControlProps<Value extends string> {
  /** "tab" switches the visible content, and "radio" chooses a value. */
  segmentRole: 'tab' | 'radio';
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segmentRole,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const isTabList = segmentRole === 'tab';
  return (
    <CompactView role={isTabList ? 'tablist' : 'radiogroup'} style={styles.control}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <TouchTarget
            key={value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="detailStrong"
                color={isSelected ? palette.onAction : palette.mutedText}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </CompactView>
  );
}
