import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import { AppTextInput } from '../../../../components/AppTextInput/AppTextInput';
import { Card } from '../../../../components/Card/Card';
import { CompactView } from '../../../../components/CompactView/CompactView';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { EscalationTimeline } from '../../../../components/EscalationTimeline/EscalationTimeline';
import { InlineNote } from '../../../../components/InlineNote/InlineNote';
import { PillButton } from '../../../../components/PillButton/PillButton';
import { RoundButton } from '../../../../components/RoundButton/RoundButton';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { PreviewChips } from './PreviewChips';
import { PreviewTitle } from './PreviewTitle';
import { buildStyles } from './QuickAddCard.styles';
import { useQuickAdd } from './useQuickAdd';

export function QuickAddCard(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const inputRef = useRef<TextInput>(null);
  const quickAdd = useQuickAdd();
  const { draft, unsupportedPhrases } = quickAdd.preview;
  const hasText = quickAdd.text.trim() !== '';
  return (
    <Card isHighlighted={hasText} style={styles.card}>
      <CompactView style={styles.inputRow}>
        <AppTextInput
          ref={inputRef}
          aria-label="Quick add"
          placeholder="Try “call Mum tomorrow at 6”"
          returnKeyType="done"
          submitBehavior="submit"
          value={quickAdd.text}
          onChangeText={quickAdd.setText}
          onSubmitEditing={() => (hasText ? quickAdd.saveTask() : Keyboard.dismiss())}
          style={styles.input}
        />
        {hasText ? (
          <RoundButton
            icon={X}
            accessibilityLabel="Clear text"
            onPress={() => quickAdd.setText('')}
          />
        ) : (
          <RoundButton
            icon={Plus}
            variant="filled"
            accessibilityLabel="New reminder"
            onPress={() => inputRef.current?.focus()}
          />
        )}
      </CompactView>
      {hasText && (
        <View style={styles.preview}>
          <View>
            <PreviewTitle
              title={draft.title}
              onChange={title => quickAdd.setOverrides({ title })}
            />
            <PreviewChips quickAdd={quickAdd} />
          </View>
          {unsupportedPhrases.length > 0 && (
            <InlineNote
              icon={CircleQuestionMark}
              isWarning
              text={`Didn't understand “${unsupportedPhrases.join('” or “')}”, so it stays in the title.`}
            />
          )}
          <EscalationTimeline task={draft} />
          <ErrorText text={quickAdd.errorText} />
          <PillButton
            label="Add reminder"
            isPending={quickAdd.isSaving}
            onPress={quickAdd.saveTask}
          />
        </View>
      )}
    </Card>
  );
}
