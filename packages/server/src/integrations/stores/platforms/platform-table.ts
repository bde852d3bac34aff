import type { StoreConfig } from "@cropmark/contract/integrations/configs";
import type { StorePlatform } from "./platform.ts";
import { checkShopifyCredentials, writeShopifyTags } from "./shopify-api.ts";
import { parseShopifyNotice } from "./shopify-orders.ts";
import { checkWooCommerceCredentials, writeWooCommerceNote } from "./woocommerce-api.ts";
import { parseWooCommerceNotice } from "./woocommerce-orders.ts";

export const STORE_PLATFORMS: Record<StoreConfig["platform"], StorePlatform> = {
  shopify: {
    signatureHeader: "X-Shopify-Hmac-Sha256",
    topicHeader: "X-Shopify-Topic",
    parseNotice: parseShopifyNotice,
    checkCredentials: checkShopifyCredentials,
    writeResult: writeShopifyTags,
  },
  woocommerce: {
    signatureHeader: "X-WC-Webhook-Signature",
    topicHeader: "X-WC-Webhook-Topic",
    parseNotice: parseWooCommerceNotice,
    checkCredentials: checkWooCommerceCredentials,
    writeResult: writeWooCommerceNote,
  },
};
