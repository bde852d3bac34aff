import type { Direction } from "@cropmark/contract/integrations/configs";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import { useApi } from "@/data/data-context";
import { QueryState } from "@/data/query-state";
import { useDebouncedValue } from "@/data/use-debounced-value";
import { CodeBlock } from "../code-block";

const PREVIEW_DELAY_MS = 500;

interface TemplatePreviewProps {
  workspaceId: string;
  direction: Direction;
  template: string;
  sample: string;
}

export function TemplatePreview({
  workspaceId,
  direction,
  ...texts
}: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation();
  const template = useDebouncedValue(texts.template, PREVIEW_DELAY_MS);
  const sample = useDebouncedValue(texts.sample, PREVIEW_DELAY_MS);
  const input = { params: { id: workspaceId }, body: { direction, template, sample } };
  const api = useApi();
  const query = useQuery({
    queryKey: ["previewTemplate", input],
    queryFn: ({ signal }) => api.call("previewTemplate", input, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const label = t(`integrations.template.preview.${direction}`);
  return (
    <>
      <Text variant="label">{label}</Text>
      <QueryState query={query}>
        {({ output, error }) =>
          error ? (
            <Banner tone="warning" message={error} />
          ) : (
            <CodeBlock label={label} text={output ?? ""} copyable={false} />
          )
        }
      </QueryState>
    </>
  );
}
