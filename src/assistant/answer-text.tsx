import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';

const LIST_MARKER = '• ';

function AnswerLine({ line }: { line: string }): ReactElement {
  if (!line.startsWith(LIST_MARKER)) return <Text selectable>{line}</Text>;
  return (
    <View className="flex-row gap-1.5">
      <Text aria-hidden variant="label" color="accent">
        {LIST_MARKER}
      </Text>
      <Text selectable className="flex-1">
        {line.slice(LIST_MARKER.length)}
      </Text>
    </View>
  );
}

/** Lays out paragraphs, which a blank line separates, and gives list lines a hanging indent. */
export function AnswerText({ text }: { text: string }): ReactElement {
  return (
    <View className="gap-3">
      {text.split('\n\n').map((paragraph, paragraphIndex) => (
        <View key={paragraphIndex} className="gap-2">
          {paragraph.split('\n').map((line, lineIndex) => (
            <AnswerLine key={lineIndex} line={line} />
          ))}
        </View>
      ))}
    </View>
  );
}
