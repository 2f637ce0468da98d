import type { ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CompactView } from '../../components/CompactView/CompactView';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TintedHeader } from '../../components/TintedHeader/TintedHeader';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { ScreenProps } from '../../navigation/routes';
import { selectRequestCount } from '../../redux/selectors/sharedSelectors';
import { AlertPermissionBanner } from './components/AlertPermissionBanner/AlertPermissionBanner';
import { GreetingRow } from './components/GreetingRow/GreetingRow';
import { MyTasksTab } from './components/MyTasksTab/MyTasksTab';
import { QuickAddCard } from './components/QuickAdd/QuickAddCard';
import { SharedTab } from './components/SharedTab/SharedTab';
import { buildStyles } from './HomeScreen.styles';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** In a shorter window, the greeting gives its space to quick add while the keyboard is visible. */
const MIN_TALL_WINDOW_HEIGHT = 800;

export function HomeScreen({ route, navigation }: ScreenProps<'Home'>): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const selectedTab = route.params?.tab ?? 'tasks';
  const isTasksTab = selectedTab === 'tasks';
  const requestCount = useStoreSelector(selectRequestCount);
  const isTyping = useIsKeyboardVisible() && isTasksTab;
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  function selectTab(tab: typeof selectedTab): void {
    Keyboard.dismiss();
    navigation.setParams({ tab });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TintedHeader style={[styles.header, isTasksTab && styles.headerBehindQuickAdd]}>
        {(isTallWindow || !isTyping) && <GreetingRow />}
        <SegmentedControl
          segmentRole="tab"
          segments={[
            { value: 'tasks', label: 'My Tasks' },
            { value: 'shared', label: requestCount > 0 ? `Shared · ${requestCount}` : 'Shared' },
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
      >
        <QuickAddCard />
      </ScrollView>
      <View style={styles.tabContent}>{isTasksTab ? <MyTasksTab /> : <SharedTab />}</View>
      {!isTyping && (
        <SafeAreaView edges={['bottom']}>
          <CompactView style={styles.footer}>
            <AlertPermissionBanner position="footer" />
            <OfflineBanner />
          </CompactView>
        </SafeAreaView>
      )}
    </KeyboardAvoidingView>
  );
}
