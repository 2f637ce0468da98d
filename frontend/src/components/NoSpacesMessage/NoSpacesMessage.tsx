import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { AddSpaceMode } from '../AddSpaceSheet/addSpaceForm';
import { PillButton } from '../PillButton/PillButton';
import { StateMessage } from '../StateMessage/StateMessage';
import { buildStyles } from './NoSpacesMessage.styles';

interface NoSpacesMessageProps {
  message: string;
  onChoose: (mode: AddSpaceMode) => void;
}

export function NoSpacesMessage({ message, onChoose }: NoSpacesMessageProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <StateMessage icon={UsersRound} message={message}>
      <View style={styles.buttons}>
        <PillButton label="Create a space" onPress={() => onChoose('create')} />
        <PillButton label="Join with a code" variant="outlined" onPress={() => onChoose('join')} />
      </View>
    </StateMessage>
  );
}
