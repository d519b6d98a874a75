import { clsx } from 'clsx';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { strings } from '@/i18n';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import type { Tone } from './tokens';
import { tintClasses } from './tone-classes';

const kinds = {
  data: { icon: FileText, tone: 'accent', role: 'button' },
  science: { icon: BookOpen, tone: 'info', role: 'link' },
} as const;

interface CitationChipProps {
  kind: keyof typeof kinds;
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  tone?: Tone;
}

/** Includes its own vertical spacing, so a wrapping row needs only a horizontal gap. */
export function CitationChip({
  kind,
  label,
  onPress,
  icon = kinds[kind].icon,
  tone = kinds[kind].tone,
}: CitationChipProps): ReactElement {
  return (
    <Pressable
      role={kinds[kind].role}
      aria-label={`${strings.common.citationKinds[kind]}: ${label}`}
      onPress={() => onPress()}
      className="min-h-touch max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={clsx('flex-row items-center gap-1.5 rounded-tile px-3 py-2', tintClasses[tone])}
      >
        <Icon icon={icon} color={tone} size={14} strokeWidth={2.3} />
        <Text variant="badge" color={tone} numberOfLines={2} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
