import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Citation } from '@/api/schema';
import { groupItems } from '@/collections/grouping';
import { strings } from '@/i18n';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { getCitationAppearance } from './citation-chips';

const LABEL_SEPARATOR = ' · ';

/** Splits a label such as `LDL · 12 Mar 2026`. A metric's label has no separator. */
function splitLabel({ label }: Citation): { heading: string; detail: string } {
  const [heading = label, ...details] = label.split(LABEL_SEPARATOR);
  return details.length > 0
    ? { heading, detail: details.join(LABEL_SEPARATOR) }
    : { heading: strings.sparks.evidenceTitle, detail: label };
}

function EvidenceRow({
  citation,
  onPress,
}: {
  citation: Citation;
  onPress: () => void;
}): ReactElement {
  const { label, printedQuantity } = citation;
  const { icon = FileText, tone = 'accent' } = getCitationAppearance(citation);
  return (
    <Pressable
      role="button"
      aria-label={[label, printedQuantity].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-2.5 py-3 pl-card pr-3 active:opacity-60"
    >
      <Icon icon={icon} color={tone} size={18} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="shrink">{splitLabel(citation).detail}</Text>
        {printedQuantity ? (
          <Text variant="label" isNumeric className="shrink">
            {printedQuantity}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} color="tertiary" size={18} />
    </Pressable>
  );
}

interface EvidenceListProps {
  citations: readonly Citation[];
  onOpen: (citation: Citation) => void;
}

/** The records behind a Spark, with each biomarker's readings under its name. */
export function EvidenceList({ citations, onOpen }: EvidenceListProps): ReactElement[] {
  const citationsByHeading = groupItems(citations, (citation) => splitLabel(citation).heading);
  return Array.from(citationsByHeading, ([heading, group]) => (
    <View key={heading} className="gap-2">
      <Text role="heading" variant="overline" color="secondary">
        {heading}
      </Text>
      <RowGroup>
        {group.map((citation) => (
          <EvidenceRow key={citation.ref} citation={citation} onPress={() => onOpen(citation)} />
        ))}
      </RowGroup>
    </View>
  ));
}
