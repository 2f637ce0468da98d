import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText/AppText';
import { TouchTarget } from '../../../components/TouchTarget/TouchTarget';
import { ALARM_COLORS } from '../../../constants/alarmColors';
import { styles } from './AlarmButton.styles';

interface AlarmButtonProps {
  label: string;
  variant: 'filled' | 'tinted' | 'plain';
  icon?: LucideIcon;
  isDisabled: boolean;
  onPress: () => void;
}

export function AlarmButton({
  label,
  variant,
  icon: Icon,
  isDisabled,
  onPress,
}: AlarmButtonProps): ReactElement {
  const isFilled = variant === 'filled';
  const color = isFilled ? ALARM_COLORS.background : ALARM_COLORS.text;
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {Icon && <Icon size={24} color={color} />}
      <AppText variant={isFilled ? 'heading' : 'strong'} color={color}>
        {label}
      </AppText>
    </TouchTarget>
  );
}
