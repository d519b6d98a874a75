import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  message = strings.common.loadFailed.message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={strings.common.loadFailed.title}
      message={message}
      action={{ label: strings.common.retry, onPress: onRetry }}
    />
  );
}
