import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

const text = strings.reports.add;

export function UploadProgressCard({ progress }: { progress: number }): ReactElement {
  useAnnouncement(text.uploading);
  return (
    <Card className="gap-4">
      <View className="items-center gap-1 pt-4">
        <IconTile icon={CloudUpload} size="large" />
        <Text variant="display" isNumeric className="mt-3">
          {`${Math.round(progress * 100)}%`}
        </Text>
        <Text variant="label">{text.uploading}</Text>
      </View>
      <ProgressBar accessibilityLabel={text.uploading} progress={progress} />
      <Text variant="caption" color="secondary" className="pb-2 text-center">
        {text.uploadingHint}
      </Text>
    </Card>
  );
}
