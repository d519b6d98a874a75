import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';

export function AddReportButton(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      label={strings.common.addReport}
      icon={Plus}
      isDisabled={!isOnline}
      onPress={() => router.push('/reports/new')}
    />
  );
}
