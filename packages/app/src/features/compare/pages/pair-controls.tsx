import Shuffle from "lucide-react-native/icons/shuffle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Text } from "@/components/ui/text";
import { PageStepper } from "@/features/viewer/pages/page-stepper";
import { ThumbnailList } from "@/features/viewer/pages/thumbnail-list";
import { SIDES, useCompare } from "../state/compare-context";

/** Steps through the page pairs. It opens a sheet for pairing pages differently. */
export function PairControls(): ReactNode {
  const { t } = useTranslation();
  const { versions, annotations, pairs, pair, stepPair, linkPages } = useCompare();
  const [isOpen, setIsOpen] = useState(false);
  const [choice, setChoice] = useState(pair);
  const link = choice.older && choice.newer ? { older: choice.older, newer: choice.newer } : null;

  function openSheet(): void {
    setChoice(pair);
    setIsOpen(true);
  }

  function confirmChoice(): void {
    if (link) linkPages(link);
    setIsOpen(false);
  }

  return (
    <View style={styles.controls}>
      {pairs.length > 1 && (
        <IconButton icon={Shuffle} label={t("compare.pairing.title")} onPress={openSheet} />
      )}
      <PageStepper
        pageNumber={pairs.indexOf(pair) + 1}
        pageCount={pairs.length}
        onStep={stepPair}
        isPickerOpen={isOpen}
        onTogglePicker={openSheet}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("compare.pairing.title")}
        footer={
          <Button
            variant="primary"
            label={t("compare.pairing.confirm")}
            disabled={!link}
            onPress={confirmChoice}
          />
        }
      >
        <Text variant="small" color="muted">
          {t("compare.pairing.message")}
        </Text>
        {SIDES.map((side) => {
          const label = t("viewer.versions.name", { number: versions[side].number });
          return (
            <View key={side}>
              <Text variant="label">{label}</Text>
              <ThumbnailList
                horizontal
                label={label}
                versionId={versions[side].id}
                annotations={side === "older" ? annotations : []}
                pageNumber={choice[side]}
                onSelect={(pageNumber) => setChoice({ ...choice, [side]: pageNumber })}
              />
            </View>
          );
        })}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: "row", alignItems: "center" } });
