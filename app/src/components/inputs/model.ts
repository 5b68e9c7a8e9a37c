export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Keeps the label for screen readers only, where the value explains itself. */
  hideLabel?: boolean;
}

export interface InputProps<Value, Changed = Value> extends Labelled {
  value: Value;
  onChange: (value: Changed) => void;
}

export interface Option<Value = string> {
  value: Value;
  label: string;
}

export interface SelectProps<Value extends string> extends InputProps<
  Value | null | undefined,
  Value | null
> {
  options: readonly Option<Value>[];
  /** Offers "no value" as a choice with this label, such as "All locations". */
  emptyLabel?: string;
}

/** A date as `YYYY-MM-DD`, or a time as `HH:mm`. */
export interface DateTimeProps extends InputProps<string | null | undefined, string | null> {
  mode: 'date' | 'time';
  min?: string;
  max?: string;
}
