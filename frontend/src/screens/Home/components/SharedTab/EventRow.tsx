import type { SpaceEvent } from '@duebell/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Send from 'lucide-react-native/icons/send';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText/AppText';
import { formatEventAge, formatEventText } from '../../../../format/sharedText';
import { usePalette } from '../../../../hooks/usePalette';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { selectUserId } from '../../../../redux/selectors/accountSelectors';
import { buildStyles } from './SharedTab.styles';

const MAX_TEXT_LINE_COUNT = 4;

const EVENT_ICONS: Record<SpaceEvent['type'], LucideIcon> = {
  assigned: Send,
  accepted: ThumbsUp,
  declined: CircleMinus,
  done: CircleCheck,
  missed: CircleX,
};

export function EventRow({ event }: { event: SpaceEvent }): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const userId = useStoreSelector(selectUserId);
  const ageText = useStoreSelector(state => formatEventAge(event.at, state.clock));
  const Icon = EVENT_ICONS[event.type];
  const iconColor = {
    assigned: palette.mutedText,
    accepted: palette.mutedText,
    declined: palette.mutedText,
    done: palette.action,
    missed: palette.tones.danger.text,
  }[event.type];
  return (
    <View accessible style={styles.event}>
      <Icon size={20} color={iconColor} />
      <AppText numberOfLines={MAX_TEXT_LINE_COUNT} style={styles.eventText}>
        {formatEventText(event, userId)}
      </AppText>
      <AppText variant="detail" isMuted>
        {ageText}
      </AppText>
    </View>
  );
}
