import * as Haptics from "expo-haptics";

type HapticEffect = "impact" | "selection" | "success";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: HapticEffect): void {
  void EFFECTS[effect]();
}
