import { ConnectionError, TimeoutError } from "@cropmark/client/errors";
import { ApiError, type ErrorCode } from "@cropmark/contract/http/errors";
import { t } from "i18next";
import { type FieldValues, get, type Path, type UseFormReturn } from "react-hook-form";
import { showToast } from "@/components/ui/overlays/toast";

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The sentence that tells the user why a call failed. A refusal carries its own. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof ConnectionError) return t("errors.noConnection");
  if (error instanceof TimeoutError) return t("errors.timeout");
  return t("errors.unexpected");
}

/** Shows a refusal beside the fields that it names, and any other failure as `errors.root`. */
export function setFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): void {
  function isFormField(entry: [string, string]): entry is [Path<Values>, string] {
    return get(form.getValues(), entry[0]) !== undefined;
  }

  const fields = error instanceof ApiError ? error.fields : undefined;
  const fieldErrors = Object.entries(fields ?? {}).filter(isFormField);
  if (fieldErrors.length === 0) form.setError("root", { message: getErrorMessage(error) });
  for (const [index, [path, message]] of fieldErrors.entries()) {
    form.setError(path, { message }, { shouldFocus: index === 0 });
  }
}

/** For a failed action that has no form, such as a switch or a menu item. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "danger" });
}
