import type { Settings } from '@duebell/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupLabel } from '../../../components/GroupLabel/GroupLabel';
import { SegmentedControl } from '../../../components/SegmentedControl/SegmentedControl';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useSettings } from '../useSettings';
import { buildStyles } from './AppearanceGroup.styles';

const THEME_SEGMENTS: { value: Settings['theme']; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceGroup(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { settings, saveSettings } = useSettings();
  return (
    <View style={styles.group}>
      <GroupLabel text="Appearance" />
      <SegmentedControl
        segmentRole="radio"
        segments={THEME_SEGMENTS}
        selectedValue={settings.theme}
        onSelect={theme => saveSettings({ theme })}
      />
    </View>
  );
}
