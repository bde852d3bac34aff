import type { Notification, NotificationType } from "@cropmark/contract/notifications/schemas";
import { sortBy, uniq, uniqBy } from "es-toolkit";
import type { MailBlock } from "../../mail/blocks.ts";
import { formatHeadline, formatLocation } from "../wording.ts";

export interface DigestItem extends Notification {
  /** Null for a Discussion message that the recipient cannot open, so the mail is its only copy. */
  url: string | null;
  projectUrl: string;
}

// Gmail cuts a message off at about 100 kB, which would hide the unsubscribe link.
const MAX_PROJECT_COUNT = 8;
const MAX_ITEMS_PER_PROJECT = 8;
const MAX_EXCERPT_LENGTH = 500;

/** In the order in which a digest shows them. */
const NOUNS_BY_TYPE = new Map<NotificationType, [singular: string, plural: string]>([
  ["decision", ["decision", "decisions"]],
  ["mention", ["mention", "mentions"]],
  ["reply", ["reply", "replies"]],
  ["version", ["new version", "new versions"]],
  ["comment", ["comment", "comments"]],
]);

const listFormat = new Intl.ListFormat("en-GB");

/** Counts the items by type, such as "1 decision and 30 comments". */
function formatCounts(items: DigestItem[]): string {
  const counts = [...NOUNS_BY_TYPE].flatMap(([type, [singular, plural]]) => {
    const count = items.filter((item) => item.type === type).length;
    return count === 0 ? [] : `${count} ${count === 1 ? singular : plural}`;
  });
  return listFormat.format(counts);
}

function formatExcerpt(body: string): string {
  const characters = Array.from(body);
  if (characters.length <= MAX_EXCERPT_LENGTH) return body;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join("")}…`;
}

function buildItemBlock(item: DigestItem): MailBlock {
  const { body, url } = item;
  const quote = { type: "quote", author: formatHeadline(item) } as const;
  const location = formatLocation(item);
  if (!url) return { ...quote, text: body ?? "" };
  return body
    ? { ...quote, text: formatExcerpt(body), link: { label: location, url } }
    : { ...quote, text: location, link: { label: "Open this version", url } };
}

function buildProjectBlocks(firstItem: DigestItem, items: DigestItem[]): MailBlock[] {
  const typeOrder = [...NOUNS_BY_TYPE.keys()];
  const shownItems = sortBy(items, [(item) => typeOrder.indexOf(item.type)]).filter(
    (item, index) => index < MAX_ITEMS_PER_PROJECT || !item.url,
  );
  const omittedItems = items.filter((item) => !shownItems.includes(item));
  const [onlyUrl, ...otherUrls] = uniq(items.map((item) => item.url));
  const url = onlyUrl && otherUrls.length === 0 ? onlyUrl : firstItem.projectUrl;
  const blocks: MailBlock[] = [
    { type: "heading", text: firstItem.projectName },
    { type: "paragraph", text: `${formatCounts(items)} at ${firstItem.workspaceName}` },
    ...shownItems.map(buildItemBlock),
  ];
  if (omittedItems.length > 0) {
    blocks.push({ type: "paragraph", text: `Not shown here: ${formatCounts(omittedItems)}.` });
  }
  return [...blocks, { type: "button", label: "Open in Cropmark", url }];
}

interface Digest {
  items: DigestItem[];
  hasPersonalLink: boolean;
}

/** Returns undefined when there is nothing to say. */
export function buildDigestMessage({
  items,
  hasPersonalLink,
}: Digest): { subject: string; blocks: MailBlock[] } | undefined {
  const projects = uniqBy(items, (item) => item.projectId);
  const [firstItem] = projects;
  if (!firstItem) return undefined;

  const summary = items.length === 1 ? formatHeadline(firstItem) : formatCounts(items);
  const scope =
    projects.length === 1 ? `“${firstItem.projectName}”` : `${projects.length} projects`;
  const blocks = projects.flatMap((project, index): MailBlock[] => {
    const projectItems = items.filter((item) => item.projectId === project.projectId);
    if (index < MAX_PROJECT_COUNT || projectItems.some((item) => !item.url)) {
      return buildProjectBlocks(project, projectItems);
    }
    const link = { label: "Open in Cropmark", url: project.projectUrl };
    return [{ type: "quote", author: project.projectName, text: formatCounts(projectItems), link }];
  });
  blocks.push({
    type: "footer",
    text: "Answer in Cropmark: replies to this e-mail aren’t added to the project.",
  });
  if (hasPersonalLink) {
    blocks.push({
      type: "footer",
      text: "These links are yours alone. Anyone you forward them to can decide in your name.",
    });
  }
  return { subject: `${summary} in ${scope}`, blocks };
}
