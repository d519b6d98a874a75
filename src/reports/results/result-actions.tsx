import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { formatMonthYear } from '@/i18n/dates';
import { ActionTile } from '@/ui/action-tile';
import { openQuestion } from '@/ui/ask-about-button';
import { Button } from '@/ui/button';

const text = strings.reports.results;

interface ResultActionsProps {
  row: ResultRow;
  reportDate: string | null;
  onEdit: () => void;
  /** Closes the sheet, then runs `navigate`. */
  onNavigate: (navigate: () => void) => void;
}

export function ResultActions({
  row,
  reportDate,
  onEdit,
  onNavigate,
}: ResultActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const question = text.question(row.name, reportDate && formatMonthYear(reportDate));

  if (row.biomarkerCode === null) {
    return <Button label={text.match} isDisabled={!isOnline} onPress={onEdit} />;
  }
  return (
    <View className="flex-row gap-2">
      <ActionTile
        label={strings.common.edit}
        icon={Pencil}
        isDisabled={!isOnline}
        onPress={onEdit}
      />
      <ActionTile
        label={text.seeTrend}
        icon={ChartLine}
        onPress={() => onNavigate(() => router.push(`/biomarkers/${row.biomarkerCode}`))}
      />
      <ActionTile
        label={strings.common.askAboutThis}
        icon={MessageCircle}
        isDisabled={!isOnline}
        onPress={() => onNavigate(() => openQuestion(question))}
      />
    </View>
  );
}
