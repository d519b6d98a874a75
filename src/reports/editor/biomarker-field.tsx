import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';

import type { Biomarker } from '@/api/schema';
import { strings } from '@/i18n';
import { OptionSheet, type SheetOption } from '@/ui/option-sheet';
import { QueryView } from '@/ui/query-view';
import { SearchField } from '@/ui/search-field';
import { SelectField } from '@/ui/select-field';
import { Text } from '@/ui/text';

import { biomarkerListQuery } from '../report-queries';
import { searchBiomarkers } from './biomarker-search';

const text = strings.reports.results.editor;

/** The sheet is not virtualised, so the rest of the catalogue is reached by searching. */
const MAX_OPTION_COUNT = 20;

function describeMatches(matchCount: number): string {
  if (matchCount === 0) return text.noBiomarkers;
  return matchCount > MAX_OPTION_COUNT
    ? text.someBiomarkers(MAX_OPTION_COUNT, matchCount)
    : text.biomarkerCount(matchCount);
}

interface BiomarkerFieldProps {
  code: string | null;
  name: string | undefined;
  error?: string;
  /** Offers to leave the line not interpreted. */
  isOptional: boolean;
  onChange: (biomarker: Biomarker | undefined) => void;
}

export function BiomarkerField({
  code,
  name,
  error,
  isOptional,
  onChange,
}: BiomarkerFieldProps): ReactElement {
  const query = useQuery(biomarkerListQuery);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => searchBiomarkers(query.data ?? [], searchText),
    [query.data, searchText],
  );
  const options: SheetOption<string | null>[] = matches
    .slice(0, MAX_OPTION_COUNT)
    .map((match) => ({ value: match.code, label: match.name, description: match.panelName }));
  if (isOptional && query.data) options.push({ value: null, ...text.noBiomarker });

  return (
    <>
      <SelectField
        label={text.biomarker}
        placeholder={text.chooseBiomarker}
        value={name}
        error={error}
        onPress={() => {
          setSearchText('');
          setIsOpen(true);
        }}
      />
      <OptionSheet
        title={text.chooseBiomarker}
        options={options}
        value={code}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(selectedCode) => onChange(matches.find((match) => match.code === selectedCode))}
      >
        <SearchField
          label={text.searchBiomarkers}
          value={searchText}
          onChangeText={setSearchText}
        />
        <QueryView query={query}>
          {() => (
            <Text variant="caption" color="secondary" className="-mb-2">
              {describeMatches(matches.length)}
            </Text>
          )}
        </QueryView>
      </OptionSheet>
    </>
  );
}
