import { useEffect } from "react";
import { device } from "./device-state";

function openPicker(options) {
  device.openedPickers.push({ name: "date", options });
}

export const DateTimePickerAndroid = { open: openPicker };

export default function DateTimePicker(props) {
  useEffect(() => openPicker(props), [props]);
  return null;
}
