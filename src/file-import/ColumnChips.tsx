import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectableKind } from '../csv-import/assignColumns';
import type { CsvAnalysis, CsvOptions } from '../csv-import/csvImport';
import { Chip, ChipGroup } from '../ui/Chip';
import { getExcerpt } from './importMessages';

export interface CsvOptionsProps {
  analysis: CsvAnalysis;
  options: CsvOptions;
  onChangeOptions: (options: CsvOptions) => void;
}

/** Lets the user select the column of `kind`. */
export function ColumnChips({
  kind,
  analysis,
  options,
  onChangeOptions,
}: CsvOptionsProps & { kind: SelectableKind }): ReactNode {
  const { t } = useTranslation();
  const selectedColumn = analysis.columnMap[kind];

  function selectColumn(columnIndex: number | null): void {
    const otherSelections = Object.entries(options.selection ?? {}).filter(
      ([, index]) => index === null || index !== columnIndex,
    );
    const selection = { ...Object.fromEntries(otherSelections), [kind]: columnIndex };
    onChangeOptions({ ...options, selection });
  }

  return (
    <ChipGroup>
      {analysis.columns.map(
        ({ index, name, samples: [sample] }) =>
          sample !== undefined && (
            <Chip
              key={index}
              role="radio"
              label={t('entry.detail', { field: getExcerpt(name), value: getExcerpt(sample) })}
              isSelected={index === selectedColumn?.index}
              onPress={() => selectColumn(index)}
            />
          ),
      )}
      {kind !== 'date' && (
        <Chip
          role="radio"
          label={t('importExport.columns.none')}
          isSelected={selectedColumn === undefined && analysis.openQuestion === null}
          onPress={() => selectColumn(null)}
        />
      )}
    </ChipGroup>
  );
}
