import type { Notification, NotificationType } from "@cropmark/contract/notifications/schemas";
import { truncateText } from "@cropmark/contract/truncate-text";
import { difference, groupBy, sortBy, uniqBy } from "es-toolkit";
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

/** Such as "1 decision and 30 comments", or "35 updates" for more than two types. */
function formatCounts(items: DigestItem[]): string {
  const counts = [...NOUNS_BY_TYPE].flatMap(([type, [singular, plural]]) => {
    const count = items.filter((item) => item.type === type).length;
    return count === 0 ? [] : `${count} ${count === 1 ? singular : plural}`;
  });
  return counts.length > 2 ? `${items.length} updates` : counts.join(" and ");
}

function buildItemBlock(item: DigestItem): MailBlock {
  const { body, url } = item;
  const quote = { type: "quote", author: formatHeadline(item) } as const;
  const location = formatLocation(item);
  if (!url) return { ...quote, text: body ?? "" };
  return body
    ? { ...quote, text: truncateText(body, MAX_EXCERPT_LENGTH), link: { label: location, url } }
    : { ...quote, text: location, link: { label: "Open this version", url } };
}

function buildProjectBlocks(
  project: DigestItem,
  { items, isOnlyProject }: { items: DigestItem[]; isOnlyProject: boolean },
): MailBlock[] {
  const typeOrder = [...NOUNS_BY_TYPE.keys()];
  const shownItems = sortBy(items, [(item) => typeOrder.indexOf(item.type)]).filter(
    (item, index) => index < MAX_ITEMS_PER_PROJECT || !item.url,
  );
  const omittedItems = difference(items, shownItems);
  const blocks: MailBlock[] = [
    { type: "heading", text: project.projectName },
    { type: "paragraph", text: `${project.workspaceName} · ${formatCounts(items)}` },
    ...shownItems.map(buildItemBlock),
  ];
  if (omittedItems.length > 0) {
    blocks.push({ type: "paragraph", text: `Not shown here: ${formatCounts(omittedItems)}.` });
  }
  if (isOnlyProject || omittedItems.length > 0) {
    const commonUrl = items.every((item) => item.url === project.url) ? project.url : null;
    blocks.push({
      type: "button",
      label: "Open in Cropmark",
      url: commonUrl ?? project.projectUrl,
    });
  }
  return blocks;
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
  const itemsByProject = groupBy(items, (item) => item.projectId);
  const blocks = projects.flatMap((project, index): MailBlock[] => {
    const projectItems = itemsByProject[project.projectId] ?? [];
    if (index < MAX_PROJECT_COUNT || projectItems.some((item) => !item.url)) {
      return buildProjectBlocks(project, {
        items: projectItems,
        isOnlyProject: projects.length === 1,
      });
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
