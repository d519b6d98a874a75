import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { BrandBackground } from '@/ui/brand/brand-background';
import { SunriseArtwork } from '@/ui/brand/sunrise-artwork';
import { PressableCard } from '@/ui/card';
import { Entrance } from '@/ui/entrance';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { formatFileSize } from '../report-text';
import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from './upload-limits';
import type { FileSource } from './use-picked-files';

const text = strings.reports.add;

const PHOTO_SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

export function SourceChooser({
  onSelect,
}: {
  onSelect: (source: FileSource) => void;
}): ReactElement {
  return (
    <Entrance className="gap-card-gap">
      <PressableCard
        hasPadding={false}
        accessibilityLabel={text.sources.document.label}
        onPress={() => onSelect('document')}
      >
        <BrandBackground className="gap-1 p-card">
          <SunriseArtwork size={380} hasDots={false} className="bottom-0 right-12" />
          <Icon icon={FileUp} color="accent" size={32} strokeWidth={1.7} />
          <Text variant="heading" className="mt-10">
            {text.sources.document.label}
          </Text>
          <Text variant="caption" className="mr-20">
            {text.sources.document.description}
          </Text>
        </BrandBackground>
      </PressableCard>
      <View className="flex-row gap-card-gap">
        {PHOTO_SOURCES.map(({ source, icon }) => (
          <PressableCard
            key={source}
            accessibilityLabel={text.sources[source].label}
            className="flex-1 gap-1"
            onPress={() => onSelect(source)}
          >
            <IconTile icon={icon} />
            <Text variant="label" className="mt-3">
              {text.sources[source].label}
            </Text>
            <Text variant="caption" color="secondary">
              {text.sources[source].description}
            </Text>
          </PressableCard>
        ))}
      </View>
      <Text variant="caption" color="tertiary" className="py-1 text-center">
        {text.limits(MAX_PAGE_COUNT, formatFileSize(MAX_FILE_BYTES))}
      </Text>
      <Notice icon={Lock} message={text.privacy} />
    </Entrance>
  );
}
