import { isTransientError } from "@cropmark/client/errors";
import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "@/components/ui/status/error-state";
import { Spinner } from "@/components/ui/status/spinner";
import { getErrorMessage, hasErrorCode } from "./error-messages";

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function QueryError({ error, onRetry }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(error, "forbidden")) {
    return (
      <ErrorState
        icon={Lock}
        title={t("errors.forbidden.title")}
        message={t("errors.forbidden.message")}
      />
    );
  }
  if (hasErrorCode(error, "not_found")) {
    return (
      <ErrorState
        icon={SearchX}
        title={t("errors.notFound.title")}
        message={t("errors.notFound.message")}
      />
    );
  }
  return (
    <ErrorState title={t("errors.loadFailed")} message={getErrorMessage(error)} onRetry={onRetry} />
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, "error" | "isPaused"> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  /** Replaces the spinner. */
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data or its other states. A failed refetch keeps the data, unless access has ended. */
export function QueryState<Data>({ query, loading, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  const isRefused =
    error !== null && !isTransientError(error) && !hasErrorCode(error, "rate_limited");

  if (data !== undefined && !isRefused) return children(data);
  if (error) return <QueryError error={error} onRetry={() => void query.refetch()} />;
  if (query.isPaused) {
    return (
      <ErrorState
        icon={CloudOff}
        title={t("errors.offline.title")}
        message={t("errors.offline.message")}
      />
    );
  }
  return loading ?? <Spinner fill />;
}
