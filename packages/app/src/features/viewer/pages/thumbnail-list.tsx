import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { PageSummary } from "@cropmark/contract/files/schemas";
import { FlashList } from "@shopify/flash-list";
import { countBy } from "es-toolkit/array";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Badge } from "@/components/ui/status/badge";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { isDrawn } from "@/features/canvas/marks/canvas-mark";
import { useScrollToIndex } from "../use-scroll-to-index";

const imageStyle = { width: 72, height: 72 };
const contentStyle = { padding: 6 };

interface ThumbnailListProps {
  label: string;
  versionId: string;
  annotations: readonly Annotation[];
  pageNumber: number | null;
  horizontal: boolean;
  onSelect: (pageNumber: number) => void;
}

/** A version's pages, each with its number of marks. */
export function ThumbnailList(props: ThumbnailListProps): ReactNode {
  const { label, versionId, annotations, pageNumber, horizontal, onSelect } = props;
  const query = useWholeList("listPages", { params: { id: versionId } });
  const scrollProps = useScrollToIndex<PageSummary>((pageNumber ?? 0) - 1);
  const markCounts = countBy(annotations.filter(isDrawn), (annotation) => annotation.page);

  return (
    <View role="navigation" aria-label={label} style={horizontal ? styles.row : styles.column}>
      <QueryState query={query}>
        {(pages) => (
          <FlashList
            key={String(horizontal)}
            {...scrollProps}
            data={pages}
            horizontal={horizontal}
            contentContainerStyle={contentStyle}
            keyExtractor={(page) => String(page.number)}
            renderItem={({ item: page }) => (
              <Thumbnail
                page={page}
                markCount={markCounts[page.number] ?? 0}
                isCurrent={page.number === pageNumber}
                onPress={() => onSelect(page.number)}
              />
            )}
          />
        )}
      </QueryState>
    </View>
  );
}

interface ThumbnailProps {
  page: PageSummary;
  markCount: number;
  isCurrent: boolean;
  onPress: () => void;
}

function Thumbnail({ page, markCount, isCurrent, onPress }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  // Holds the URL, because the list recycles this component for other pages.
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <Touchable
      aria-label={t("viewer.pages.thumbnail", { number: page.number, count: markCount })}
      aria-current={isCurrent ? "page" : undefined}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <View style={[styles.frame, isCurrent && styles.currentFrame]}>
        {failedUrl === page.thumbnailUrl ? (
          <View style={[imageStyle, styles.failure]}>
            <Icon icon={ImageOff} size={20} />
          </View>
        ) : (
          <Image
            source={page.thumbnailUrl}
            recyclingKey={page.thumbnailUrl}
            accessibilityLabel=""
            contentFit="contain"
            draggable={false}
            onError={() => setFailedUrl(page.thumbnailUrl)}
            style={imageStyle}
          />
        )}
      </View>
      <Text variant="caption" weight="medium" color={isCurrent ? "accent" : "muted"}>
        {page.number}
      </Text>
      <View style={styles.count}>
        <Badge count={markCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  failure: { alignItems: "center", justifyContent: "center" },
  row: { height: 126 },
  column: { flex: 1, width: 116 },
  thumbnail: {
    alignItems: "center",
    alignSelf: "center",
    gap: theme.spacing[0.5],
    padding: theme.spacing[1.5],
    borderRadius: theme.radius.md,
  },
  frame: {
    padding: theme.spacing[1],
    borderRadius: theme.radius.md,
    borderWidth: 2,
    borderColor: theme.colors.canvas,
    backgroundColor: theme.colors.canvas,
  },
  currentFrame: { borderColor: theme.colors.accentText },
  count: { position: "absolute", top: theme.spacing[0.5], right: theme.spacing[0.5] },
}));
