import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { PillButton } from '../../components/PillButton/PillButton';
import { SparseScreen } from '../../components/SparseScreen/SparseScreen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { permissionStepsFinished } from '../../redux/slices/permissionsSlice';
import {
  requestPermission,
  showPermissionPrompt,
} from '../../services/permissions/permissionRequests';
import { StepProgress } from './components/StepProgress';
import { buildStyles } from './PermissionsScreen.styles';
import { PERMISSION_STEPS } from './permissionSteps';

/** Explains each missing permission before the system asks for it. */
export function PermissionsScreen(): ReactElement | null {
  const services = useServices();
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const { stepNames, statuses } = useStoreSelector(state => state.permissions);
  const { isPending, errorText, runAction } = useAsyncAction();
  const [stepIndex, setStepIndex] = useState(0);
  const name = stepNames[stepIndex];
  if (name === undefined) {
    return null;
  }
  const { icon, title, explanation, instructions } = PERMISSION_STEPS[name];
  // iOS shows its prompt only once. Android reports "denied" before the first prompt too.
  const opensSettings =
    instructions !== undefined || (services.platform.os === 'ios' && statuses[name] === 'denied');

  function showNextStep(): void {
    if (stepIndex + 1 < stepNames.length) {
      setStepIndex(stepIndex + 1);
    } else {
      services.store.dispatch(permissionStepsFinished());
    }
  }

  const footer =
    statuses[name] === 'granted' && !isPending ? (
      <PillButton icon={Check} label="Continue" onPress={showNextStep} />
    ) : (
      <>
        <ErrorText text={errorText} />
        <PillButton
          label={opensSettings ? 'Open settings' : 'Allow'}
          isPending={isPending}
          onPress={() =>
            runAction(() =>
              opensSettings
                ? requestPermission(services, name)
                : showPermissionPrompt(services, name).then(showNextStep),
            )
          }
        />
        <PillButton label="Not now" variant="plain" isDisabled={isPending} onPress={showNextStep} />
      </>
    );

  return (
    // The key scrolls each step to its top.
    <SparseScreen key={name} footer={footer}>
      {stepNames.length > 1 && <StepProgress stepIndex={stepIndex} stepCount={stepNames.length} />}
      <View style={styles.step}>
        <IconCircle icon={icon} size={72} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText isMuted>{explanation}</AppText>
        {instructions && (
          <Card style={styles.instructions}>
            {instructions.map((instruction, index) => (
              <View key={instruction} style={styles.instruction}>
                <AppText
                  variant="detailStrong"
                  color={palette.action}
                  style={styles.instructionNumber}
                >
                  {index + 1}
                </AppText>
                <AppText variant="detail" style={styles.instructionText}>
                  {instruction}
                </AppText>
              </View>
            ))}
          </Card>
        )}
      </View>
    </SparseScreen>
  );
}
