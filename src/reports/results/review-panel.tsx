import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { Quantity } from '@/ui/quantity';
import { ErrorNotice } from '@/ui/request-error';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { describeRowRange } from './result-text';
import { useConfirmRowMutation } from './row-mutations';

const text = strings.reports.results;

/** An extracted value that nothing has verified, worded and drawn as provisional. */
export function ProvisionalValue({ row }: { row: ResultRow }): ReactElement {
  return (
    <View
      accessible
      className="gap-0.5 rounded-field border border-dashed border-neutral-fill px-3.5 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color="secondary">{row.editedByUser ? text.enteredAs : text.readAs}</Text>
        <Quantity value={row.displayValue} unit={row.displayUnit} color="secondary" />
      </View>
      {row.rangeSource === 'report' && (
        <Text variant="caption" color="secondary">
          {describeRowRange(row)}
        </Text>
      )}
    </View>
  );
}

interface ReviewPanelProps {
  row: ResultRow;
  onEdit: () => void;
}

/** An unconfirmed value, the reasons to doubt it, and the actions that settle it. */
export function ReviewPanel({ row, onEdit }: ReviewPanelProps): ReactElement {
  const isOnline = useIsOnline();
  const confirmMutation = useConfirmRowMutation(({ name }) => {
    playSuccessHaptic();
    showToast({ message: text.confirmed(name) });
  });
  return (
    <View className="gap-3">
      <ProvisionalValue row={row} />
      <Text variant="caption" color="secondary">
        {row.reviewReasons.map((reason) => text.reviewReasons[reason]).join(' ')}
      </Text>
      <ErrorNotice error={confirmMutation.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={text.correct}
          accessibilityLabel={text.correctLabel(row.name)}
          icon={Pencil}
          variant="secondary"
          size="compact"
          className="grow"
          isDisabled={!isOnline}
          onPress={onEdit}
        />
        <Button
          label={text.confirm}
          accessibilityLabel={text.confirmLabel(row.name)}
          icon={Check}
          variant="tinted"
          size="compact"
          className="grow"
          isDisabled={!isOnline}
          isLoading={confirmMutation.isPending}
          onPress={() => confirmMutation.mutate(row)}
        />
      </View>
    </View>
  );
}
