import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import type { ErrorTexts } from '../../constants/errorTexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppModal } from '../AppModal/AppModal';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { ErrorText } from '../ErrorText/ErrorText';
import { PillButton, type PillButtonProps } from '../PillButton/PillButton';
import { buildStyles } from './ConfirmationDialog.styles';

interface DialogChoice extends Pick<PillButtonProps, 'label' | 'variant'> {
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onChoose: () => Promise<unknown>;
}

interface ConfirmationDialogProps {
  title: string;
  message: string;
  choices: DialogChoice[];
  cancelLabel?: string;
  errorTexts?: ErrorTexts;
  onClose: () => void;
}

/** It is open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  errorTexts,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { isPending, errorText, runAction } = useAsyncAction(errorTexts);
  // An open keyboard would cover the buttons and consume the first tap.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <AppModal onClose={onClose}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <Card role="alertdialog" style={styles.dialog} onAccessibilityEscape={onClose}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText isMuted>{message}</AppText>
          <ErrorText text={errorText} />
          <View style={styles.buttons}>
            {choices.map(({ label, variant = 'danger', onChoose }) => (
              <PillButton
                key={label}
                label={label}
                variant={variant}
                isDisabled={isPending}
                onPress={() => runAction(() => onChoose().then(onClose))}
              />
            ))}
            <PillButton label={cancelLabel} variant="plain" onPress={onClose} />
          </View>
        </Card>
      </ScrollView>
    </AppModal>
  );
}
