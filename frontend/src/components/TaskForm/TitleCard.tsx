import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppTextInput } from '../AppTextInput/AppTextInput';
import { Card } from '../Card/Card';
import { ErrorText } from '../ErrorText/ErrorText';
import { getDraftErrorText } from './draftErrorTexts';
import { buildStyles } from './TitleCard.styles';
import type { TaskForm } from './useTaskForm';

interface TitleCardProps {
  form: TaskForm;
  onEditEnd?: () => void;
}

export function TitleCard({ form: { control }, onEditEnd }: TitleCardProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const title = useController({ control, name: 'title' });
  const notes = useController({ control, name: 'notes' });
  const titleError = title.fieldState.error;
  const notesError = notes.fieldState.error;
  return (
    <View style={styles.field}>
      <Card style={[styles.card, Boolean(titleError ?? notesError) && styles.invalidCard]}>
        <AppTextInput
          ref={title.field.ref}
          aria-label="Title"
          placeholder="What needs doing?"
          variant="strong"
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={title.field.value}
          onChangeText={text => title.field.onChange(text.replace(/\n/g, ' '))}
          onBlur={() => onEditEnd?.()}
          style={styles.title}
        />
        <ErrorText text={titleError && getDraftErrorText('title', titleError.type)} />
        <AppTextInput
          ref={notes.field.ref}
          aria-label="Notes"
          placeholder="Add notes"
          multiline
          scrollEnabled={false}
          value={notes.field.value ?? ''}
          onChangeText={text => notes.field.onChange(text === '' ? null : text)}
          onBlur={() => onEditEnd?.()}
          style={styles.notes}
        />
      </Card>
      <ErrorText text={notesError && getDraftErrorText('notes', notesError.type)} />
    </View>
  );
}
