import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { isOpen } from "@/features/canvas/marks/canvas-mark";
import { UnrenderedVersion } from "@/features/canvas/page/preview-states";
import { BottomPanel, SidePanel } from "@/features/viewer/panels";
import { ChangeBar } from "./findings/change-bar";
import { FindingList } from "./findings/finding-list";
import { CompareStage } from "./stage/compare-stage";
import { type CompareMode, useCompare } from "./state/compare-context";

/** In a shorter window, the list starts closed, or it would shrink the pages to a thumbnail. */
const MIN_HEIGHT_FOR_OPEN_LIST = 760;

const LIST_HEIGHT_RATIO = 0.28;

export function CompareBody({ mode }: { mode: CompareMode }): ReactNode {
  const { t } = useTranslation();
  const { versions, annotations } = useCompare();
  const { width, height } = useWindowDimensions();
  const bottomInset = useSafeAreaInsets().bottom;
  const [hadOpenFeedback, setHadOpenFeedback] = useState(false);
  const [listChoice, setListChoice] = useState(
    height < MIN_HEIGHT_FOR_OPEN_LIST ? false : undefined,
  );
  // The list starts open for a feedback check, and stays open once the last mark is resolved.
  if (!hadOpenFeedback && annotations.some(isOpen)) setHadOpenFeedback(true);
  const isListOpen = listChoice ?? hadOpenFeedback;

  const unrendered = Object.values(versions).find(({ renderState }) => renderState !== "ready");
  if (unrendered) return <UnrenderedVersion version={unrendered} />;

  // Two pages need the whole width of an upright tablet too.
  const isLandscape = width > height;
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <CompareStage mode={mode} bottomOffset={isLandscape ? bottomInset : 0} />
      {isLandscape ? (
        <SidePanel label={t("compare.findings")}>
          <ChangeBar />
          <FindingList />
        </SidePanel>
      ) : (
        <BottomPanel label={t("compare.findings")}>
          <ChangeBar toggle={{ isOpen: isListOpen, onPress: () => setListChoice(!isListOpen) }} />
          {isListOpen && (
            <View style={{ height: Math.round(height * LIST_HEIGHT_RATIO) }}>
              <FindingList />
            </View>
          )}
        </BottomPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: "row" }, column: { flex: 1 } });
