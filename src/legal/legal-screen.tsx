import type { ReactElement, ReactNode } from 'react';

import { useStartRoute } from '@/auth/session-store';
import { navigateBack } from '@/ui/navigate-back';
import { StackScreen } from '@/ui/screen';

interface LegalScreenProps {
  text: { overline: string; title: string; summary: string };
  children: ReactNode;
}

/** Opens in every session status, so Back without history cannot assume that Home is reachable. */
export function LegalScreen({ text, children }: LegalScreenProps): ReactElement {
  const startRoute = useStartRoute();
  return (
    <StackScreen
      overline={text.overline}
      title={text.title}
      subtitle={text.summary}
      onBack={() => navigateBack(startRoute)}
    >
      {children}
    </StackScreen>
  );
}
