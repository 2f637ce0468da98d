import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText/AppText';
import { AppTextInput } from '../../../../components/AppTextInput/AppTextInput';
import { TouchTarget } from '../../../../components/TouchTarget/TouchTarget';
import { usePalette } from '../../../../hooks/usePalette';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { buildStyles } from './PreviewTitle.styles';

interface PreviewTitleProps {
  title: string;
  /** An undefined `title` restores the parsed one. */
  onChange: (title: string | undefined) => void;
}

export function PreviewTitle({ title, onChange }: PreviewTitleProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = title.trim() === '';

  function endEditing(): void {
    setIsEditing(false);
    if (isEmpty) {
      onChange(undefined);
    }
  }

  if (isEditing) {
    return (
      <AppTextInput
        aria-label="Title"
        variant="heading"
        autoFocus
        returnKeyType="done"
        value={title}
        onChangeText={onChange}
        onBlur={endEditing}
      />
    );
  }
  return (
    <TouchTarget
      aria-label={`Title: ${isEmpty ? 'none' : title}`}
      onPress={() => setIsEditing(true)}
      style={styles.row}
    >
      <AppText variant="heading" isMuted={isEmpty} numberOfLines={2} style={styles.title}>
        {isEmpty ? 'What needs doing?' : title}
      </AppText>
      <View>
        <Pencil size={16} color={palette.mutedText} />
      </View>
    </TouchTarget>
  );
}
