import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './TaskRow.styles';

interface TaskCheckboxProps {
  title: string;
  isChecked: boolean;
  onPress: () => void;
}

export function TaskCheckbox({ title, isChecked, onPress }: TaskCheckboxProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  return (
    <TouchTarget
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.checkboxTarget}
    >
      <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
        {isChecked && <Check size={16} strokeWidth={3} color={palette.onAction} />}
      </View>
    </TouchTarget>
  );
}
