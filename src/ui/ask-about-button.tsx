import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';

import { Button } from './button';

/** Opens the Ask tab with `question`, first closing any screens stacked above the tabs. */
export function openQuestion(question: string): void {
  const href = { pathname: '/ask', params: { question } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function AskAboutButton({ question }: { question: string }): ReactElement {
  return (
    <Button
      label={strings.common.askAboutThis}
      icon={MessageCircle}
      variant="tinted"
      size="compact"
      onPress={() => openQuestion(question)}
    />
  );
}
