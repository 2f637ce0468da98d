import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/palette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { IconCircle } from '../IconCircle/IconCircle';
import { buildStyles } from './IconList.styles';

interface IconListProps {
  items: { icon: LucideIcon; text: string }[];
  tone?: Tone;
}

/** Short statements, each beside an icon. */
export function IconList({ items, tone }: IconListProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <IconCircle icon={icon} tone={tone} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}
