import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppTextInput } from '../../components/AppTextInput/AppTextInput';
import { RoundButton } from '../../components/RoundButton/RoundButton';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { TaskList } from '../../components/TaskList/TaskList';
import { TintedHeader } from '../../components/TintedHeader/TintedHeader';
import { usePalette } from '../../hooks/usePalette';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { ScreenProps } from '../../navigation/routes';
import { searchTasks } from '../../redux/selectors/taskSearch';
import { selectCurrentTasks } from '../../redux/selectors/taskSelectors';
import { buildStyles } from './SearchScreen.styles';

function EmptyResults({ query }: { query: string }): ReactElement {
  return query === '' ? (
    <StateMessage
      icon={Search}
      message="Find a reminder by its title or notes, including those you finished in the last 30 days."
    />
  ) : (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      message={`Nothing matches “${query}”. Try fewer or different words.`}
    />
  );
}

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const tasks = useStoreSelector(selectCurrentTasks);
  const sections = useMemo(() => searchTasks(tasks, query), [tasks, query]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TintedHeader style={styles.header}>
        <RoundButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
        <View style={styles.field}>
          <Search size={18} color={palette.mutedText} />
          <AppTextInput
            autoFocus
            aria-label="Search reminders"
            placeholder="Search reminders"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={inputText}
            onChangeText={setInputText}
            style={styles.input}
          />
          {inputText !== '' && (
            <RoundButton
              icon={X}
              accessibilityLabel="Clear search"
              onPress={() => setInputText('')}
            />
          )}
        </View>
      </TintedHeader>
      <SafeAreaView edges={['bottom']} style={styles.results}>
        <TaskList sections={sections} ListEmptyComponent={<EmptyResults query={query} />} />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
