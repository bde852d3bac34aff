import { FlashList } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/status/empty-state";
import { QueryState } from "@/data/query-state";
import type { LocalAnnotation } from "@/features/feedback/data/pending-messages";
import { useReadReceipts } from "@/features/feedback/data/use-read-receipts";
import { useReview } from "../review/review-context";
import { useScrollToIndex } from "../use-scroll-to-index";
import { MarkRow } from "./mark-row";
import { InlineThread } from "./mark-thread";

export function MarkList(): ReactNode {
  const { listed, annotationsQuery } = useReview();
  if (listed.length > 0) return <MarkRows />;
  return <QueryState query={annotationsQuery}>{() => <EmptyList />}</QueryState>;
}

function MarkRows(): ReactNode {
  const { proof, listed, selected, recentId, selectAnnotation } = useReview();
  const { projectId, pageCount } = proof.version;
  const scrollProps = useScrollToIndex<LocalAnnotation>(
    listed.findIndex(({ id }) => id === recentId),
  );
  const handleViewableItems = useReadReceipts(projectId, listed);

  return (
    <FlashList
      {...scrollProps}
      data={listed}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      onViewableItemsChanged={handleViewableItems}
      renderItem={({ item: annotation }) =>
        annotation.id === selected?.id ? (
          <InlineThread
            key={annotation.id}
            annotation={annotation}
            getScrollView={() => scrollProps.ref.current?.getNativeScrollRef()}
          />
        ) : (
          <MarkRow
            annotation={annotation}
            showsPage={pageCount > 1}
            isHighlighted={annotation.id === recentId}
            onPress={() => selectAnnotation(annotation.id)}
          />
        )
      }
    />
  );
}

function EmptyList(): ReactNode {
  const { t } = useTranslation();
  const { annotations, canComment, draft, setFilter } = useReview();
  if (annotations.length > 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={t("viewer.list.noMatches")}
        action={<Button label={t("viewer.list.showAll")} onPress={() => setFilter("all")} />}
      />
    );
  }
  if (draft) return null;
  return (
    <EmptyState
      icon={MessageCircle}
      title={t("viewer.list.empty")}
      message={t(canComment ? "viewer.list.emptyHint" : "viewer.list.readOnly")}
    />
  );
}
