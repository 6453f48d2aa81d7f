/** The platform's own date or time picker, drawn to fill a field's frame. */
export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, as a wall clock shows it. Empty for none. */
  value: string;
  /** The value as the app spells it, for pickers that show none of their own. */
  text: string;
  label: string;
  onChange: (value: string) => void;
  style: { color: string; fontSize: number; minHeight: number; paddingInline: number };
}
