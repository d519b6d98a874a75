import Users from 'lucide-react-native/icons/users';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Citation } from '@/api/schema';
import { strings } from '@/i18n';
import { CitationChip } from '@/ui/citation-chip';
import type { IconComponent } from '@/ui/icon';
import type { Tone } from '@/ui/tokens';

import { openCitation, parseCitationRef } from './open-citation';

export function getCitationAppearance({ ref, state }: Citation): {
  icon?: IconComponent;
  tone?: Tone;
} {
  const { recordType } = parseCitationRef(ref);
  if (state === 'deleted') return { tone: 'neutral' };
  if (recordType === 'metric') return { icon: Watch, tone: 'pattern' };
  return recordType === 'family' ? { icon: Users } : {};
}

interface CitationChipsProps {
  citations: readonly Citation[];
  onOpen?: (citation: Citation) => void;
}

export function CitationChips({
  citations,
  onOpen = openCitation,
}: CitationChipsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {citations.map((citation) => (
        <CitationChip
          key={`${citation.ref} ${citation.label}`}
          kind={citation.kind}
          label={
            citation.state
              ? strings.sparks.citationStates[citation.state](citation.label)
              : citation.label
          }
          onPress={() => onOpen(citation)}
          {...getCitationAppearance(citation)}
        />
      ))}
    </View>
  );
}
