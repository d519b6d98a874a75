import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoundingBox } from '@/api/schema';
import { Icon } from '@/ui/icon';
import { ThemeScope } from '@/ui/theme-scope';

import { createBoxStyle } from './page-geometry';

interface PageImageProps {
  uri: string;
  highlightBox?: BoundingBox;
  /** Keeps the image's full resolution in memory. */
  isZoomable?: boolean;
}

/** Fills its parent, which has the page's aspect ratio and carries the accessibility label. */
export function PageImage({ uri, highlightBox, isZoomable = false }: PageImageProps): ReactElement {
  return (
    // Paper is light in both schemes.
    <ThemeScope scheme="light" className="flex-1">
      <Image
        source={{ uri }}
        accessibilityLabel=""
        allowDownscaling={!isZoomable}
        cachePolicy="memory"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {highlightBox && (
        <View
          className="overflow-hidden rounded-small border border-accent-fill"
          style={createBoxStyle(highlightBox)}
        >
          <View className="flex-1 bg-accent-fill opacity-15" />
        </View>
      )}
    </ThemeScope>
  );
}

/** Fills the space of a page image that is loading or has failed to load. */
export function PageImagePlaceholder({ hasFailed }: { hasFailed: boolean }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-neutral-tint">
      {hasFailed && <Icon icon={ImageOff} color="tertiary" />}
    </View>
  );
}
