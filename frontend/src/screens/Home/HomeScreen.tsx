import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TintedHeader } from '../../components/TintedHeader/TintedHeader';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { ScreenProps } from '../../navigation/routes';
import { GreetingRow } from './components/GreetingRow/GreetingRow';
import { buildStyles } from './HomeScreen.styles';

export function HomeScreen({ route, navigation }: ScreenProps<'Home'>): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const selectedTab = route.params?.tab ?? 'tasks';
  const isTasksTab = selectedTab === 'tasks';

  function selectTab(tab: typeof selectedTab): void {
    Keyboard.dismiss();
    navigation.setParams({ tab });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TintedHeader style={[styles.header, isTasksTab && styles.headerBehindQuickAdd]}>
        <GreetingRow />
        <SegmentedControl
          segmentRole="tab"
          segments={[
            { value: 'tasks', label: 'My Tasks' },
            { value: 'shared', label: 'Shared' },
          ]}
          selectedValue={selectedTab}
          onSelect={selectTab}
        />
      </TintedHeader>
      {/* Quick add stays mounted on the Shared tab, so that it keeps its text. */}
      <ScrollView
        style={[styles.quickAdd, !isTasksTab && styles.hidden]}
        contentContainerStyle={styles.quickAddContent}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      ></ScrollView>
      <View style={styles.tabContent}></View>
    </KeyboardAvoidingView>
  );
}
