import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { strings } from '@/i18n';

import { Button, type ButtonProps } from './button';

export function AddReportButton({ size }: Pick<ButtonProps, 'size'>): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      label={strings.common.addReport}
      icon={Plus}
      size={size}
      isDisabled={!isOnline}
      onPress={() => router.push('/reports/new')}
    />
  );
}
