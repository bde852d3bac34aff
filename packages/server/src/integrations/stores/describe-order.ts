import { emailSchema, toSingleLine } from "@cropmark/contract/http/fields";
import { MAX_IMPORTED_FILES } from "@cropmark/contract/integrations/project-import";
import { MAX_PROJECT_NAME_LENGTH } from "@cropmark/contract/projects/schemas";
import type { Recipient } from "@cropmark/contract/sharing/recipients";
import { compact, uniq, uniqBy } from "es-toolkit";
import { fitText } from "../fit-text.ts";
import type { FileSource } from "../imports/queue-file-imports.ts";
import { readPropertyValue } from "./item-properties.ts";
import type { Order, OrderItem } from "./order.ts";

// Leaves room in a project's description for the team's own notes.
const MAX_DESCRIPTION_LENGTH = 8000;
const MAX_CUSTOMER_NAME_LENGTH = 80;

/** What an order means for its project. */
export interface OrderContent {
  name: string;
  description: string;
  /** Changes exactly when the text to be printed does. */
  personalisation: string;
  customer: Recipient | null;
  artwork: FileSource[];
}

function readItem(item: OrderItem): OrderItem & { lines: string[]; artwork: FileSource[] } {
  const properties = item.properties.map(({ name, value }) => ({
    name,
    ...readPropertyValue(value),
  }));
  return {
    ...item,
    // A leading underscore hides an app's own data from the customer.
    lines: properties
      .filter(({ name, texts }) => texts.length > 0 && !name.startsWith("_"))
      .map(({ name, texts }) => `${name}: ${texts.join(", ")}`),
    artwork: properties.flatMap(({ name, artworkUrls }) =>
      artworkUrls.map((url) => ({ key: `${item.id} ${name}`, url })),
    ),
  };
}

export function describeOrder(order: Order): OrderContent {
  const items = order.items.map(readItem);
  const artwork = uniqBy(
    items.flatMap((item) => item.artwork),
    ({ url }) => url,
  );
  const email = emailSchema.safeParse(order.customerEmail).data;
  const paragraphs = compact([
    !email && "This order has no customer e-mail address. Invite a reviewer yourself.",
    artwork.length === 0 && "This order came with no artwork.",
    artwork.length > MAX_IMPORTED_FILES &&
      `Only the first ${MAX_IMPORTED_FILES} of this order’s ${artwork.length} files were imported.`,
    ...items.map(({ quantity, title, lines }) => [`${quantity} × ${title}`, ...lines].join("\n")),
    order.note && `Customer’s note: ${order.note}`,
  ]);
  const titles = uniq(compact(items.map((item) => item.title))).join(", ");
  const personalisedItems = items.filter(({ lines }) => lines.length > 0);
  return {
    name: fitText(toSingleLine(titles) || `Order ${order.number}`, MAX_PROJECT_NAME_LENGTH),
    description: fitText(paragraphs.join("\n\n"), MAX_DESCRIPTION_LENGTH),
    personalisation: JSON.stringify(
      personalisedItems
        .map(({ title, lines }) => [title, ...lines.toSorted()].join("\n"))
        .toSorted(),
    ),
    customer: email
      ? { email, name: fitText(toSingleLine(order.customerName), MAX_CUSTOMER_NAME_LENGTH) || null }
      : null,
    artwork: artwork.slice(0, MAX_IMPORTED_FILES),
  };
}
