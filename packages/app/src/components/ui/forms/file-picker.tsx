import Camera from "lucide-react-native/icons/camera";
import Folder from "lucide-react-native/icons/folder";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FILE_SOURCES,
  type FileSource,
  type PickedFile,
  pickFiles,
} from "@/device/files/file-picker";
import { Menu } from "../overlays/menu";

const SOURCE_ICONS = { library: Images, camera: Camera, files: Folder };

interface FilePickerProps {
  /** The title of the source menu. */
  label: string;
  multiple?: boolean;
  /** Called with at least one file. */
  onPick: (files: PickedFile[]) => void;
  renderTrigger: (props: { onPress: () => void }) => ReactNode;
}

/** Offers the photo library, the camera and Files on a phone, and the file dialog in a browser. */
export function FilePicker({
  label,
  multiple = false,
  onPick,
  renderTrigger,
}: FilePickerProps): ReactNode {
  const { t } = useTranslation();

  async function pickFromSource(source: FileSource): Promise<void> {
    const files = await pickFiles({ source, multiple });
    if (files.length > 0) onPick(files);
  }

  if (FILE_SOURCES.length === 1) return renderTrigger({ onPress: () => pickFromSource("files") });
  const items = FILE_SOURCES.map((source) => ({
    label: t(`common.filePicker.${source}`),
    icon: SOURCE_ICONS[source],
    onSelect: () => pickFromSource(source),
  }));
  return <Menu label={label} items={items} renderTrigger={renderTrigger} />;
}
