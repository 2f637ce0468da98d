import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './InlineNote.styles';

interface InlineNoteProps {
  icon: LucideIcon;
  text: string;
  isWarning?: boolean;
}

/** States a consequence of the choice above it. */
export function InlineNote({ icon: Icon, text, isWarning }: InlineNoteProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const color = isWarning ? palette.tones.warning.text : palette.mutedText;
  return (
    <View style={styles.note}>
      <Icon size={16} color={color} style={styles.icon} />
      <AppText aria-live="polite" variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
