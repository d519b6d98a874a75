import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { Entrance } from '@/ui/entrance';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { CardSkeleton } from '@/ui/skeleton';
import { showToast } from '@/ui/toast';

import { SparkFeed } from './spark-feed';
import { sparkListQuery, useUpdateSparkMutation } from './spark-queries';

/** Without reports the section appears only when it has Sparks, which wearable data alone can yield. */
export function SparksSection({ hasReports }: { hasReports: boolean }): ReactElement | null {
  const text = strings.sparks;
  const sparks = useQuery(sparkListQuery);
  const { mutate: updateSpark } = useUpdateSparkMutation();

  function dismissSpark(id: string): void {
    const undoAction = {
      label: strings.common.undo,
      onPress: (): void => updateSpark({ id, dismissed: false }),
    };
    updateSpark(
      { id, dismissed: true },
      { onSuccess: () => showToast({ message: text.dismissed, action: undoAction }) },
    );
  }

  if (!hasReports && !sparks.data?.length) return null;
  return (
    <Entrance index={1} className="-mt-1">
      <ListHeading title={text.title} detail={text.subtitle} />
      <View className="gap-card-gap">
        <QueryView
          query={sparks}
          skeleton={<CardSkeleton />}
          empty={<ListRow icon={Sparkles} title={text.empty.title} subtitle={text.empty.body} />}
        >
          {(items) => <SparkFeed sparks={items} onDismiss={dismissSpark} />}
        </QueryView>
      </View>
    </Entrance>
  );
}
