import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectableKind } from '../csv-import/assignColumns';
import type { CsvAnalysis, CsvOptions } from '../csv-import/csvImport';
import { formatSamples, getExcerpt } from './importMessages';
import { OptionList, type Option } from './OptionList';

export interface CsvOptionsProps {
  analysis: CsvAnalysis;
  options: CsvOptions;
  onChangeOptions: (options: CsvOptions) => void;
}

/** Lets the user select the column of `kind`. */
export function ColumnOptions({
  kind,
  analysis: { columns, columnMap, openQuestion },
  options,
  onChangeOptions,
}: CsvOptionsProps & { kind: SelectableKind }): ReactNode {
  const { t } = useTranslation();

  function selectColumn(columnIndex: number | null): void {
    const otherSelections = Object.entries(options.selection ?? {}).filter(
      ([, index]) => index === null || index !== columnIndex,
    );
    const selection = { ...Object.fromEntries(otherSelections), [kind]: columnIndex };
    onChangeOptions({ ...options, selection });
  }

  const columnOptions = columns
    .filter((column) => column.samples.length > 0 && (kind === 'date' || column !== columnMap.date))
    .map(({ index, name, samples }): Option => ({
      title: getExcerpt(name),
      description: formatSamples(samples),
      isSelected: index === columnMap[kind]?.index,
      onSelect: () => selectColumn(index),
    }));
  const noColumnOption: Option = {
    title: t('importExport.columns.none'),
    isSelected: columnMap[kind] === undefined,
    onSelect: () => selectColumn(null),
  };

  return (
    <OptionList
      options={kind === 'date' ? columnOptions : [...columnOptions, noColumnOption]}
      isOpenQuestion={openQuestion !== null}
    />
  );
}
