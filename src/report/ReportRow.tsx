export function ReportRow(): null {
  return null;
}
