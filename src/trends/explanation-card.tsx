import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ResultExplanation } from '@/api/schema';
import { strings } from '@/i18n';
import { Card, Divider } from '@/ui/card';
import { SourceLink } from '@/ui/source-link';
import { Text } from '@/ui/text';

const SECTION_KEYS = ['measures', 'meaning', 'influences'] as const;

export function ExplanationCard({ explanation }: { explanation: ResultExplanation }): ReactElement {
  return (
    <Card className="gap-4">
      {SECTION_KEYS.filter((key) => explanation[key] !== '').map((key) => (
        <View key={key} className="gap-1">
          <Text role="heading" variant="label">
            {strings.trends.detail[key]}
          </Text>
          <Text color="secondary">{explanation[key]}</Text>
        </View>
      ))}
      <Divider />
      <SourceLink source={explanation.source} />
    </Card>
  );
}
