import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import type { ProjectStatus } from "@cropmark/contract/projects/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import type { KeyboardEvent, ReactNode } from "react";
import { getErrorMessage } from "../core/errors.ts";
import { t } from "../core/wording.ts";

interface PressableProps {
  className: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A `div`, because UXP draws a `button` as a native control that CSS cannot restyle. */
export function Pressable({ className, disabled, onPress, children }: PressableProps): ReactNode {
  function handlePress(): void {
    if (!disabled) onPress();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== "Enter" && event.key !== " ") return;
    event.preventDefault();
    handlePress();
  }

  return (
    <div
      role="button"
      tabIndex={0}
      aria-disabled={disabled}
      className={disabled ? `${className} disabled` : className}
      onClick={handlePress}
      onKeyDown={handleKeyDown}
    >
      {children}
    </div>
  );
}

interface ButtonProps extends Pick<PressableProps, "disabled" | "onPress"> {
  label: string;
  variant: "primary" | "secondary" | "link";
}

export function Button({ label, variant, ...props }: ButtonProps): ReactNode {
  return (
    <Pressable {...props} className={variant === "link" ? "link" : `button truncated ${variant}`}>
      {label}
    </Pressable>
  );
}

interface TextFieldProps {
  label: string;
  value: string;
  placeholder?: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

export function TextField({ label, onChange, onSubmit, ...props }: TextFieldProps): ReactNode {
  return (
    <label className="field">
      <span className="label">{label}</span>
      <input
        {...props}
        type="text"
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={(event) => event.key === "Enter" && onSubmit?.()}
      />
    </label>
  );
}

export function StatusChip({ status }: { status: ProjectStatus | Reviewer["state"] }): ReactNode {
  return <div className={`chip ${status}`}>{t(`status.${status}`)}</div>;
}

export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return (
    <div role="alert" className="notice danger">
      {getErrorMessage(error)}
    </div>
  );
}

export function Heading({ level, children }: { level: 1 | 2; children: ReactNode }): ReactNode {
  return (
    <div role="heading" aria-level={level} className={level === 1 ? "title grow" : "section-title"}>
      {children}
    </div>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Keeps loaded data on screen when a later poll fails. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <div className="hint">{t("loading")}</div>;
  return (
    <>
      <ErrorNotice error={query.error} />
      <Button variant="secondary" label={t("retry")} onPress={() => void query.refetch()} />
    </>
  );
}

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]>;
  emptyMessage: string;
  renderItem: (item: Item) => ReactNode;
}

export function QueryList<Item>({
  query,
  emptyMessage,
  renderItem,
}: QueryListProps<Item>): ReactNode {
  return (
    <QueryState query={query}>
      {(items) =>
        items.length > 0 ? (
          <div className="card">{items.map(renderItem)}</div>
        ) : (
          <div className="hint">{emptyMessage}</div>
        )
      }
    </QueryState>
  );
}
