import type { LucideIcon } from "lucide-react-native";

interface Option<Value> {
  value: Value;
  label: string;
  /** Shown by RadioGroup and Select. */
  description?: string;
  /** Shown by SegmentedControl and Select. */
  icon?: LucideIcon;
  /** Shown by Tabs. */
  badgeCount?: number;
  disabled?: boolean;
}

/** The props of every control that selects one of several options. */
export interface SingleChoiceProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
