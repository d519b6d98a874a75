import FileSearch from 'lucide-react-native/icons/file-search';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Spark } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { openQuestion } from '@/ui/ask-about-button';
import { Card, Divider } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { SparkChart } from './spark-chart';
import { sparkKinds } from './spark-kinds';

const text = strings.sparks;

interface SparkCardProps {
  spark: Spark;
  onOpenEvidence: () => void;
  onDismiss: () => void;
}

function SparkHeader({ spark, onDismiss }: Omit<SparkCardProps, 'onOpenEvidence'>): ReactElement {
  const isOnline = useIsOnline();
  const { icon, tone } = sparkKinds[spark.kind];
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="overline" color={tone}>
          {text.kinds[spark.kind]}
        </Text>
        <Text variant="caption" color="tertiary">
          {text.asOf(formatDate(spark.evidenceDate))}
        </Text>
      </View>
      <IconButton
        icon={X}
        variant="plain"
        accessibilityLabel={`${text.dismiss}: ${spark.title}`}
        isDisabled={!isOnline}
        onPress={onDismiss}
        className="-mr-3"
      />
    </View>
  );
}

export function SparkCard({ spark, onOpenEvidence, onDismiss }: SparkCardProps): ReactElement {
  return (
    <Card hasPadding={false}>
      <View className="gap-3.5 p-card">
        <SparkHeader spark={spark} onDismiss={onDismiss} />
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {spark.title}
          </Text>
          <Text color="secondary">{spark.body}</Text>
        </View>
        <SparkChart spark={spark} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3 px-card py-1">
        <TextButton
          label={text.seeEvidence}
          accessibilityLabel={`${text.seeEvidence}: ${spark.title}`}
          icon={FileSearch}
          onPress={onOpenEvidence}
        />
        <TextButton
          label={strings.common.askAboutThis}
          accessibilityLabel={`${strings.common.askAboutThis}: ${spark.title}`}
          icon={MessageCircle}
          onPress={() => openQuestion(spark.question)}
        />
      </View>
    </Card>
  );
}
