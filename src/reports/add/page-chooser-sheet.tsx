import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { toggleItem } from '@/collections/selection';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/pickers';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/request-error';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { useDeferredAction } from '@/ui/use-deferred-action';

import { listPageNumbers } from '../pages/page-geometry';
import { MAX_PAGE_COUNT } from './upload-limits';

const text = strings.reports.add.pageChooser;

/** The grid is not virtualised, so a very long PDF shows this many pages at a time. */
const PAGE_BATCH_SIZE = 60;

interface PageTileProps {
  pageNumber: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function PageTile({ pageNumber, isSelected, isDisabled, onPress }: PageTileProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={strings.reports.pages.page(pageNumber)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx('w-1/5 p-1 active:opacity-70', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'h-[72px] items-center justify-center rounded-small rounded-tr-card border',
          isSelected ? 'border-accent bg-accent' : 'border-border-strong bg-card',
        )}
      >
        <Text variant="label" color={isSelected ? 'inverse' : 'primary'} isNumeric>
          {pageNumber}
        </Text>
      </View>
    </Pressable>
  );
}

interface PageGridProps {
  pageCount: number;
  selection: number[];
  onChange: (selection: number[]) => void;
}

function PageGrid({ pageCount, selection, onChange }: PageGridProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_BATCH_SIZE);
  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {listPageNumbers(Math.min(pageCount, visibleCount)).map((pageNumber) => (
          <PageTile
            key={pageNumber}
            pageNumber={pageNumber}
            isSelected={selection.includes(pageNumber)}
            isDisabled={selection.length >= MAX_PAGE_COUNT && !selection.includes(pageNumber)}
            onPress={() => onChange(toggleItem(selection, pageNumber).sort((a, b) => a - b))}
          />
        ))}
      </View>
      {pageCount > visibleCount && (
        <Button
          label={text.showMore}
          variant="secondary"
          size="compact"
          onPress={() => setVisibleCount(visibleCount + PAGE_BATCH_SIZE)}
        />
      )}
    </>
  );
}

interface PageChooserSheetProps {
  file: PickedFile;
  pageCount: number;
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the sheet has closed, with page numbers in ascending order. */
  onSubmit: (pageNumbers: number[]) => void;
}

export function PageChooserSheet({
  file,
  pageCount,
  onSubmit,
  ...controls
}: PageChooserSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { files } = useDevice();
  const openFileMutation = useMutation({ mutationFn: () => files.shareFile(file) });
  const [selection, setSelection] = useState<number[]>([]);
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet
      {...controls}
      title={text.title}
      subtitle={text.subtitle(pageCount, MAX_PAGE_COUNT)}
      onClosed={runDeferredAction}
      footer={
        <Button
          label={text.submit(selection.length)}
          isDisabled={!isOnline || selection.length === 0}
          onPress={() => {
            deferAction(() => onSubmit(selection));
            controls.onClose();
          }}
        />
      }
    >
      <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
        <TextButton label={text.openFile} icon={Eye} onPress={openFileMutation.mutate} />
        <TextButton
          label={text.selectFirst(MAX_PAGE_COUNT)}
          onPress={() => setSelection(listPageNumbers(MAX_PAGE_COUNT))}
        />
      </View>
      <ErrorNotice error={openFileMutation.error} />
      <PageGrid pageCount={pageCount} selection={selection} onChange={setSelection} />
    </Sheet>
  );
}
