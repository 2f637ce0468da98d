import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { Card } from '../../../components/Card/Card';
import { PillButton } from '../../../components/PillButton/PillButton';
import { showToast } from '../../../components/ToastHost/showToast';
import { TouchTarget } from '../../../components/TouchTarget/TouchTarget';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { AssistantConfigSheet } from './AssistantConfigSheet';
import { buildStyles } from './SecretCard.styles';

export function SecretCard({ secret }: { secret: string }): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const { clipboard } = useServices().platform;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function copySecret(): void {
    clipboard.setString(secret);
    showToast('Token copied');
  }

  return (
    <Card isHighlighted style={styles.card}>
      <View>
        <AppText role="heading" variant="strong">
          Copy your token now
        </AppText>
        <AppText variant="detail" isMuted>
          You won't see it again.
        </AppText>
      </View>
      <View style={styles.secretBox}>
        <AppText variant="detail" style={styles.secret}>
          {secret}
        </AppText>
        <TouchTarget aria-label="Copy token" onPress={copySecret} style={styles.copyButton}>
          <Copy size={20} color={palette.action} />
        </TouchTarget>
      </View>
      <PillButton
        label="Copy assistant set-up"
        variant="outlined"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AssistantConfigSheet secret={secret} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
