import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { runSystemDialog } from '@/device/system-dialog';
import { strings } from '@/i18n';
import { ActionTile } from '@/ui/action-tile';
import { openWebPage } from '@/ui/open-web-page';
import { showErrorToast } from '@/ui/request-error';
import { showToast } from '@/ui/toast';

const text = strings.shares;

function copyLink(url: string): void {
  setStringAsync(url).then(() => showToast({ message: text.copied }), showErrorToast);
}

function sendLink(url: string): void {
  runSystemDialog(() => Share.share({ message: url })).catch(showErrorToast);
}

export function LinkActions({ url }: { url: string }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="flex-row gap-2">
      <ActionTile label={text.copy} icon={Copy} onPress={() => copyLink(url)} />
      <ActionTile label={text.send} icon={ShareIcon} onPress={() => sendLink(url)} />
      <ActionTile
        label={text.preview}
        icon={Eye}
        isDisabled={!isOnline}
        onPress={() => openWebPage(url)}
      />
    </View>
  );
}
