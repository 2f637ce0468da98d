import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { Card } from '../Card/Card';
import { GroupLabel } from '../GroupLabel/GroupLabel';
import { buildStyles } from './FieldGroup.styles';

/** A card with a divider between its children, under an optional label. */
export function FieldGroup({
  label,
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label !== undefined && <GroupLabel text={label} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
