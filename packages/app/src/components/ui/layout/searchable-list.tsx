import { foldText } from "@cropmark/contract/projects/fold-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../button";
import { SearchField } from "../forms/search-field";
import { Text } from "../text";

const PAGE_SIZE = 20;

interface SearchableListProps<Item> {
  items: Item[];
  searchLabel: string;
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders a short list whole. A longer one gets a search field, and is revealed a page at a time. */
export function SearchableList<Item>({
  items,
  searchLabel,
  getKey,
  getSearchText,
  children,
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [initialKeys] = useState(() => new Set(items.map(getKey)));
  const searchTerm = foldText(text.trim());
  const matches = items.filter((item) => foldText(getSearchText(item)).includes(searchTerm));
  // An item that is added while the list is open shows at once, whatever its index.
  const visibleItems = matches.filter(
    (item, index) => index < visibleCount || !initialKeys.has(getKey(item)),
  );
  const hiddenCount = matches.length - visibleItems.length;
  return (
    <>
      {(items.length > PAGE_SIZE || text !== "") && (
        <SearchField label={searchLabel} value={text} onChangeText={setText} />
      )}
      {matches.length > 0 ? (
        children(visibleItems)
      ) : (
        <Text role="status" variant="small" color="muted">
          {t("common.noMatches")}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Button
          label={t("common.showMore", { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
