import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { strings } from '@/i18n';

import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { openWebPage } from './open-web-page';
import { Text } from './text';

interface SourceLinkProps {
  source: { title: string; publisher: string; url: string };
}

export function SourceLink({ source }: SourceLinkProps): ReactElement {
  return (
    <Pressable
      role="link"
      aria-label={`${strings.common.citationKinds.science}: ${source.title}, ${source.publisher}`}
      onPress={() => openWebPage(source.url)}
      className="min-h-touch flex-row items-center gap-3 active:opacity-60"
    >
      <IconTile icon={BookOpen} tone="info" size="small" />
      <View className="flex-1">
        <Text variant="overline" color="info">
          {source.title}
        </Text>
        <Text variant="caption" color="tertiary">
          {source.publisher}
        </Text>
      </View>
      <Icon icon={ArrowUpRight} color="tertiary" size={18} />
    </Pressable>
  );
}
