export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that picks one of several options. */
export interface SelectionProps<Value, Item extends Option<Value> = Option<Value>> {
  /** Names the group, for screen readers or as a title. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}
