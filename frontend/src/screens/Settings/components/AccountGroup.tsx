import Bot from 'lucide-react-native/icons/bot';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { FieldRow } from '../../../components/FieldRow/FieldRow';
import { PillButton } from '../../../components/PillButton/PillButton';
import { showErrorToast } from '../../../components/ToastHost/showToast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectSettings } from '../../../redux/selectors/accountSelectors';
import { exportAccount } from '../../../services/account/exportAccount';
import { DisplayNameSheet } from './DisplayNameSheet';
import { SignOutDialog } from './SignOutDialog';

function ExportRow(): ReactElement {
  const palette = usePalette();
  const services = useServices();
  const { isPending, runAction } = useAsyncAction();
  return (
    <FieldRow
      icon={Download}
      label="Export my data"
      accessory={isPending ? <ActivityIndicator color={palette.action} /> : undefined}
      onPress={() => runAction(() => exportAccount(services).catch(showErrorToast))}
    />
  );
}

export function AccountGroup(): ReactElement {
  const navigation = useStackNavigation();
  const displayName = useStoreSelector(state => selectSettings(state).displayName);
  const email = useStoreSelector(state => state.account.user?.email ?? null);
  const [openModal, setOpenModal] = useState<'displayName' | 'signOut' | null>(null);
  return (
    <>
      <FieldGroup label="Account">
        <FieldRow
          icon={UserRound}
          label="Your name"
          value={displayName ?? 'Not set'}
          onPress={() => setOpenModal('displayName')}
        />
        {email !== null && <FieldRow icon={Mail} label="Email" value={email} />}
        <FieldRow
          icon={Bot}
          label="Agent Access"
          onPress={() => navigation.navigate('AgentAccess')}
        />
        <ExportRow />
        <FieldRow icon={Info} label="About" onPress={() => navigation.navigate('About')} />
      </FieldGroup>
      <PillButton
        label="Sign out"
        variant="outlined"
        icon={LogOut}
        onPress={() => setOpenModal('signOut')}
      />
      <PillButton
        label="Delete Account"
        variant="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {openModal === 'displayName' && <DisplayNameSheet onClose={() => setOpenModal(null)} />}
      {openModal === 'signOut' && <SignOutDialog onClose={() => setOpenModal(null)} />}
    </>
  );
}
