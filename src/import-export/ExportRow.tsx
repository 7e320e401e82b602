export function ExportRow(): null {
  return null;
}
