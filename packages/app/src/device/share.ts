import { Platform, Share } from "react-native";

export interface SharedLink {
  url: string;
  title: string;
}

/** False in browsers without a share sheet, where the caller offers only copying. */
export const canShareLink: boolean = true;

export async function shareLink({ url, title }: SharedLink): Promise<void> {
  // Android ignores `url`.
  await Share.share(Platform.OS === "ios" ? { url } : { message: url, title }, { subject: title });
}
