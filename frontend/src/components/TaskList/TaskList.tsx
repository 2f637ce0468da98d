import type { Task } from '@duebell/core';
import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { TaskSection } from '../../redux/selectors/taskSections';
import { SectionHeading } from '../SectionHeading/SectionHeading';
import { SnoozeSheet } from '../SnoozeSheet/SnoozeSheet';
import { TaskRow } from '../TaskRow/TaskRow';
import { buildStyles } from './TaskList.styles';

const SECTION_TITLES: Record<TaskSection['id'], string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  doneToday: 'Done today',
  toDo: 'To do',
  history: 'History',
};

/** Scroll anchoring would follow a completed row down the list, and hide a new first section. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A section stands for its heading. */
type ListItem = TaskSection | Task;

interface TaskListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl'
> {
  sections: TaskSection[];
}

function isSection(item: ListItem): item is TaskSection {
  return 'tasks' in item;
}

function getItemKey(item: ListItem): string {
  return item.id;
}

function getItemType(item: ListItem): string {
  return isSection(item) ? 'heading' : 'row';
}

export function TaskList({ sections, ...listProps }: TaskListProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  // The sheet belongs to the list, because a row can be recycled while it is open.
  const [taskToSnooze, setTaskToSnooze] = useState<Task | null>(null);
  const items = useMemo(() => sections.flatMap(section => [section, ...section.tasks]), [sections]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      isSection(item) ? (
        <View style={styles.heading}>
          <SectionHeading
            title={SECTION_TITLES[item.id]}
            titleColor={item.id === 'overdue' ? palette.tones.danger.text : undefined}
            itemCount={item.tasks.length}
          />
        </View>
      ) : (
        <View style={styles.row}>
          <TaskRow task={item} onSnooze={setTaskToSnooze} />
        </View>
      ),
    [palette, styles],
  );

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {taskToSnooze && <SnoozeSheet task={taskToSnooze} onClose={() => setTaskToSnooze(null)} />}
    </>
  );
}
