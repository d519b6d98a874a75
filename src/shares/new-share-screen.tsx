import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Report, ShareCreation } from '@/api/schema';
import { reportListQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { NoReportsState } from '@/reports/no-reports-state';
import { isExtracted } from '@/reports/report-status';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Field } from '@/ui/field';
import { playSuccessHaptic } from '@/ui/haptics';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { ErrorNotice } from '@/ui/request-error';
import { StackScreen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/settings-row';

import { ReportSelector } from './report-selector';
import { useCreateShareMutation } from './share-queries';

const text = strings.shares.form;

// The limit of ShareCreation.reportIds in server/openapi.yaml.
const MAX_REPORT_COUNT = 50;

const EXPIRY_OPTIONS = ([1, 7, 30] as const).map((value) => ({ value, label: text.days(value) }));

interface ShareFieldsProps {
  reports: readonly Report[];
  creation: ShareCreation;
  onChange: (creation: ShareCreation) => void;
}

function ShareFields({ reports, creation, onChange }: ShareFieldsProps): ReactElement {
  if (reports.length === 0) return <NoReportsState {...text.empty} />;
  return (
    <View className="gap-5">
      <Field label={text.expiry}>
        <SegmentedControl
          accessibilityLabel={text.expiry}
          options={EXPIRY_OPTIONS}
          value={creation.expiresInDays}
          onChange={(expiresInDays) => onChange({ ...creation, expiresInDays })}
        />
      </Field>
      <RowGroup>
        <SwitchRow
          icon={FileText}
          title={text.originals}
          subtitle={text.originalsHint}
          value={creation.includeOriginals ?? false}
          onChange={(includeOriginals) => onChange({ ...creation, includeOriginals })}
        />
      </RowGroup>
      <ReportSelector
        reports={reports}
        selectedIds={creation.reportIds}
        onChange={(reportIds) => onChange({ ...creation, reportIds })}
      />
    </View>
  );
}

function CreateShareFooter({ creation }: { creation: ShareCreation }): ReactElement {
  const isOnline = useIsOnline();
  const createMutation = useCreateShareMutation();
  const isOverLimit = creation.reportIds.length > MAX_REPORT_COUNT;

  function createShare(): void {
    createMutation.mutate(creation, {
      onSuccess({ id }) {
        playSuccessHaptic();
        router.dismissTo({ pathname: '/shares', params: { newShareId: id } });
      },
    });
  }

  return (
    <>
      {isOverLimit && <Notice tone="danger" message={text.tooManyReports(MAX_REPORT_COUNT)} />}
      <ErrorNotice error={createMutation.error} />
      <Button
        label={text.submit}
        isDisabled={!isOnline || creation.reportIds.length === 0 || isOverLimit}
        isLoading={createMutation.isPending}
        onPress={createShare}
      />
    </>
  );
}

export function NewShareScreen(): ReactElement {
  const params = useLocalSearchParams<{ reportIds?: string }>();
  const query = useQuery(reportListQuery);
  const [draft, setDraft] = useState<ShareCreation>({
    reportIds: params.reportIds?.split(',') ?? [],
    expiresInDays: 7,
    includeOriginals: false,
  });
  const reports = query.data?.filter(isExtracted) ?? [];
  // An id that the list lacks has no row, so the member could neither see nor deselect it.
  const reportIds = reports.map(({ id }) => id).filter((id) => draft.reportIds.includes(id));
  const creation = { ...draft, reportIds };

  return (
    <StackScreen
      overline={strings.shares.overline}
      title={text.title}
      subtitle={text.subtitle}
      footer={reports.length > 0 && <CreateShareFooter creation={creation} />}
    >
      <QueryView query={query}>
        {() => <ShareFields reports={reports} creation={creation} onChange={setDraft} />}
      </QueryView>
    </StackScreen>
  );
}
