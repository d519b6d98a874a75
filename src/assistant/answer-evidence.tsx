import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Citation } from '@/api/schema';
import { strings } from '@/i18n';
import { CitationChips } from '@/sparks/citation-chips';
import { openCitation } from '@/sparks/open-citation';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { useDeferredAction } from '@/ui/use-deferred-action';

import { selectVisibleCitations } from './citation-selection';

const text = strings.assistant.evidence;

const CITATION_KINDS = ['data', 'science'] as const;

interface CitationSheetProps {
  citations: readonly Citation[];
  isOpen: boolean;
  onClose: () => void;
}

function CitationSheet({ citations, ...controls }: CitationSheetProps): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  const kinds = CITATION_KINDS.filter((kind) =>
    citations.some((citation) => citation.kind === kind),
  );
  return (
    <Sheet {...controls} title={text.title} subtitle={text.subtitle} onClosed={runDeferredAction}>
      {kinds.map((kind) => (
        <View key={kind} className="gap-1">
          <Text role="heading" variant="overline" color="secondary">
            {text.kinds[kind]}
          </Text>
          <CitationChips
            citations={citations.filter((citation) => citation.kind === kind)}
            onOpen={(citation) => {
              deferAction(() => openCitation(citation));
              controls.onClose();
            }}
          />
        </View>
      ))}
    </Sheet>
  );
}

/** A few citation chips, and a sheet with all of them when there are more. */
export function AnswerEvidence({ citations }: { citations: readonly Citation[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleCitations = selectVisibleCitations(citations);
  return (
    <View className="-mb-1.5 border-t border-border">
      <View className="-mb-1 min-h-touch flex-row items-center justify-between gap-3">
        <Text variant="overline" color="secondary">
          {text.title}
        </Text>
        {visibleCitations.length < citations.length && (
          <TextButton label={text.showAll(citations.length)} onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      <CitationChips citations={visibleCitations} />
      <CitationSheet
        citations={citations}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
