export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  isOpen: boolean;
  /** A wall-clock time held in the Date's UTC fields, so that the phone's own zone plays no part. */
  value: Date;
  onChange: (value: Date) => void;
  /** Called after a choice as well as after a dismissal. */
  onClose: () => void;
}
