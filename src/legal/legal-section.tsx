import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/card';
import type { IconComponent } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';

interface LegalSectionProps {
  icon: IconComponent;
  title: string;
  paragraphs: readonly string[];
}

export function LegalSection({ icon, title, paragraphs }: LegalSectionProps): ReactElement {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} size="small" />
        <Text role="heading" variant="label" className="flex-1">
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="secondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
