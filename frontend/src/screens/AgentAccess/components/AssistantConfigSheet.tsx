import Bot from 'lucide-react-native/icons/bot';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { FieldRow } from '../../../components/FieldRow/FieldRow';
import { Sheet } from '../../../components/Sheet/Sheet';
import { showToast } from '../../../components/ToastHost/showToast';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import {
  listAssistantConfigs,
  type AssistantConfig,
} from '../../../services/agentTokens/assistantConfigs';

interface AssistantConfigSheetProps {
  secret: string;
  onClose: () => void;
}

export function AssistantConfigSheet({ secret, onClose }: AssistantConfigSheetProps): ReactElement {
  const palette = usePalette();
  const { apiUrl, clipboard } = useServices().platform;

  function copyConfig({ text, destination }: AssistantConfig): void {
    clipboard.setString(text);
    onClose();
    showToast(`Copied. Paste it into ${destination}.`);
  }

  return (
    <Sheet title="Which assistant?" onClose={onClose}>
      <AppText isMuted>The set-up includes your token, so keep it private.</AppText>
      <View>
        {listAssistantConfigs(apiUrl, secret).map(config => (
          <FieldRow
            key={config.assistantName}
            icon={Bot}
            label={config.assistantName}
            accessory={<Copy size={18} color={palette.mutedText} />}
            onPress={() => copyConfig(config)}
          />
        ))}
      </View>
    </Sheet>
  );
}
