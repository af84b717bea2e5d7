export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
