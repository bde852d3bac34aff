import { device } from "./device-state";

export const shareAsync = async (uri) => void device.sharedFileUris.push(uri);
