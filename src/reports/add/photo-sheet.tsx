import { Image } from 'expo-image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { OptionSheet, type SheetOption } from '@/ui/option-sheet';

import type { PickedFiles } from './use-picked-files';

const text = strings.reports.add.photos;

type PhotoAction = 'moveEarlier' | 'moveLater' | 'retake' | 'remove';

function listOptions(index: number, photoCount: number): SheetOption<PhotoAction>[] {
  const options: SheetOption<PhotoAction>[] = [];
  if (index > 0) options.push({ value: 'moveEarlier', label: text.moveEarlier, icon: ArrowLeft });
  if (index < photoCount - 1) {
    options.push({ value: 'moveLater', label: text.moveLater, icon: ArrowRight });
  }
  return [
    ...options,
    { value: 'retake', label: text.retake, icon: Camera },
    { value: 'remove', label: strings.common.remove, icon: Trash, isDestructive: true },
  ];
}

interface PhotoSheetProps {
  pickedFiles: PickedFiles;
  index: number;
  isOpen: boolean;
  onClose: () => void;
}

/** A larger view of one picked photo, with the actions that reorder, replace or remove it. */
export function PhotoSheet({ pickedFiles, index, ...controls }: PhotoSheetProps): ReactElement {
  const { files, moveFile, retakePhoto, removeFile } = pickedFiles;
  const title = strings.reports.pages.position(index + 1, files.length);
  const actions: Record<PhotoAction, () => void> = {
    moveEarlier: () => moveFile(index, index - 1),
    moveLater: () => moveFile(index, index + 1),
    retake: () => retakePhoto(index),
    remove: () => removeFile(index),
  };
  return (
    <OptionSheet
      {...controls}
      title={title}
      options={listOptions(index, files.length)}
      onSelect={(action) => actions[action]()}
    >
      <View className="h-64 overflow-hidden rounded-card bg-neutral-tint">
        <Image
          source={files[index]?.uri}
          accessibilityLabel={title}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </OptionSheet>
  );
}
