export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** The accessibility label. */
  label: string;
  value: number;
  /** Receives a timestamp of which only the local date, or the hour and minute, is meaningful. */
  onChange: (timestamp: number) => void;
}
