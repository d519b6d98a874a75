import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { OptionSheet, type SheetOption } from '@/ui/option-sheet';
import { Text } from '@/ui/text';
import { ThemeScope } from '@/ui/theme-scope';

import { PhotoSheet } from './photo-sheet';
import { MAX_PAGE_COUNT } from './upload-limits';
import type { FileSource, PickedFiles } from './use-picked-files';

const text = strings.reports.add.photos;

const SOURCE_OPTIONS: SheetOption<FileSource>[] = [
  { value: 'camera', label: text.camera, icon: Camera },
  { value: 'library', label: strings.reports.add.sources.library.label, icon: Images },
];

interface GridCellProps {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

function GridCell({ accessibilityLabel, onPress, children }: GridCellProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="h-40 w-1/3 p-1 active:opacity-70"
    >
      {children}
    </Pressable>
  );
}

function PhotoThumbnail({ uri, pageNumber }: { uri: string; pageNumber: number }): ReactElement {
  return (
    <View className="flex-1 items-start justify-end overflow-hidden rounded-field border border-border bg-neutral-tint p-2">
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <ThemeScope
        scheme="light"
        className="min-w-6 items-center rounded-full bg-button px-1.5 py-1"
      >
        <Text variant="badge" color="inverse" isNumeric>
          {pageNumber}
        </Text>
      </ThemeScope>
    </View>
  );
}

export function PhotoGrid({ pickedFiles }: { pickedFiles: PickedFiles }): ReactElement {
  const { files, addFiles } = pickedFiles;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'photo' | 'source' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Field label={text.title(files.length, MAX_PAGE_COUNT)} hint={text.hint}>
      <View className="-m-1 flex-row flex-wrap">
        {files.map(({ uri }, index) => (
          <GridCell
            key={uri}
            accessibilityLabel={strings.reports.pages.page(index + 1)}
            onPress={() => {
              setSelectedIndex(index);
              setOpenSheet('photo');
            }}
          >
            <PhotoThumbnail uri={uri} pageNumber={index + 1} />
          </GridCell>
        ))}
        {files.length < MAX_PAGE_COUNT && (
          <GridCell accessibilityLabel={text.addPage} onPress={() => setOpenSheet('source')}>
            <View className="flex-1 items-center justify-center gap-1.5 rounded-field border border-dashed border-accent bg-accent-tint">
              <Icon icon={Plus} color="accent" size={22} />
              <Text variant="badge" color="accent" className="text-center">
                {text.addPage}
              </Text>
            </View>
          </GridCell>
        )}
        <PhotoSheet
          pickedFiles={pickedFiles}
          index={selectedIndex}
          isOpen={openSheet === 'photo'}
          onClose={closeSheet}
        />
        <OptionSheet
          title={text.addPage}
          options={SOURCE_OPTIONS}
          isOpen={openSheet === 'source'}
          onClose={closeSheet}
          onSelect={addFiles}
        />
      </View>
    </Field>
  );
}
