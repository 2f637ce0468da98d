import { AGENT_SCOPES, agentTokenRequestSchema, type AgentTokenRequest } from '@duebell/core';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PillButton } from '../../../components/PillButton/PillButton';
import { NewTokenSheet } from './NewTokenSheet';

interface NewTokenButtonProps {
  /** Resolves to whether a token was created. */
  onCreate: (request: AgentTokenRequest) => Promise<boolean>;
}

/** Holds the form, so that closing its sheet keeps what was typed. */
export function NewTokenButton({ onCreate }: NewTokenButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<AgentTokenRequest>({
    resolver: zodResolver(agentTokenRequestSchema),
    defaultValues: { label: '', scopes: [...AGENT_SCOPES] },
  });

  async function submitRequest(request: AgentTokenRequest): Promise<void> {
    if (await onCreate(request)) {
      setIsSheetOpen(false);
      form.reset();
    }
  }

  return (
    <>
      <PillButton label="New token" icon={Plus} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <NewTokenSheet form={form} onSubmit={submitRequest} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
