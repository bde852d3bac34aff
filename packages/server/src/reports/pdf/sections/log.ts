import { TEXT_STYLES } from "../styles.ts";
import { addSectionTitle, type ReportContext } from "./section.ts";

export function addLog({ layout, content, formatInstant }: ReportContext): void {
  addSectionTitle(layout, "Log");
  for (const { createdAt, sentence } of content.log) {
    layout.addRow({
      minHeight: 15,
      left: () => layout.addText(formatInstant(createdAt), TEXT_STYLES.caption),
      right: () => layout.addText(sentence, TEXT_STYLES.small, { indent: 132 }),
    });
  }
}
