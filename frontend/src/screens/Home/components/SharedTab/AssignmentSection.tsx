import type { Assignment } from '@duebell/core';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '../../../../components/PillButton/PillButton';
import { SectionHeading } from '../../../../components/SectionHeading/SectionHeading';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { buildStyles } from './SharedTab.styles';
import { useVisibleCount } from './useVisibleCount';

interface AssignmentSectionProps {
  title: string;
  assignments: Assignment[];
  card: ComponentType<{ assignment: Assignment }>;
}

export function AssignmentSection({
  title,
  assignments,
  card: AssignmentCard,
}: AssignmentSectionProps): ReactElement | null {
  const styles = useThemedStyles(buildStyles);
  const { visibleCount, showMoreRows } = useVisibleCount();
  if (assignments.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={title} itemCount={assignments.length} />
      <View style={styles.cards}>
        {assignments.slice(0, visibleCount).map(assignment => (
          <AssignmentCard key={assignment.id} assignment={assignment} />
        ))}
      </View>
      {assignments.length > visibleCount && (
        <PillButton
          label="Show more"
          accessibilityLabel={`Show more in ${title}`}
          variant="plain"
          onPress={showMoreRows}
        />
      )}
    </View>
  );
}
