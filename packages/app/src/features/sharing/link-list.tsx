import type { ShareLink } from "@cropmark/contract/sharing/schemas";
import { compact, partition } from "es-toolkit/array";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Section } from "@/components/ui/layout/section";
import { confirm } from "@/components/ui/overlays/confirm";
import { Chip } from "@/components/ui/status/chip";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { copyText } from "@/device/clipboard";
import { canShareLink, shareLink } from "@/device/share";
import { formatDate } from "@/i18n/format";

export function isLinkActive({ revoked, expiresAt }: ShareLink): boolean {
  return !revoked && (expiresAt === null || Date.parse(expiresAt) > Date.now());
}

function ActiveLinkRow({ link, title }: { link: ShareLink; title: string }): ReactNode {
  const { t } = useTranslation();
  const { id, url, expiresAt } = link;
  const revokeLink = useApiMutation("revokeShareLink", {
    invalidates: [getRouteKey("listShareLinks", link.projectId)],
    onError: showErrorToast,
  });
  const terms = compact([
    t(`sharing.links.permission.${link.permission}`),
    expiresAt
      ? t("sharing.links.expires", { date: formatDate(expiresAt) })
      : t("sharing.links.noExpiry"),
    link.allowDownload && t("sharing.links.downloads"),
  ]);

  async function requestRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("sharing.links.confirmRevoke.title"),
      message: t("sharing.links.confirmRevoke.message"),
      confirmLabel: t("sharing.links.confirmRevoke.confirm"),
      destructive: true,
    });
    if (isConfirmed) revokeLink.mutate({ params: { id } });
  }

  return (
    <View style={styles.activeRow}>
      <Text variant="label">{terms.join(" · ")}</Text>
      <Text variant="small" color="muted" numberOfLines={1} selectable>
        {url}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t("sharing.links.copy")}
          icon={Copy}
          onPress={() => copyText(url, t("sharing.links.copied"))}
        />
        {canShareLink && (
          <Button
            label={t("common.share")}
            icon={Share}
            onPress={() => shareLink({ url, title })}
          />
        )}
        <Button
          label={t("sharing.links.revoke")}
          variant="ghost"
          loading={revokeLink.isPending}
          onPress={requestRevocation}
          style={styles.lastAction}
        />
      </View>
    </View>
  );
}

interface LinkListProps {
  links: ShareLink[];
  /** The title that the system's share sheet shows. */
  title: string;
  action: ReactNode;
}

export function LinkList({ links, title, action }: LinkListProps): ReactNode {
  const { t } = useTranslation();
  const [activeLinks, inactiveLinks] = partition(links, isLinkActive);
  return (
    <Section title={t("sharing.links.listTitle")} action={action}>
      <Card>
        {activeLinks.map((link) => (
          <ActiveLinkRow key={link.id} link={link} title={title} />
        ))}
        {inactiveLinks.map(({ id, permission, creatorName: name, createdAt, revoked }) => (
          <Row
            key={id}
            title={t(`sharing.links.permission.${permission}`)}
            description={t("sharing.links.creator", { name, date: formatDate(createdAt) })}
            trailing={<Chip label={t(`sharing.links.state.${revoked ? "revoked" : "expired"}`)} />}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  activeRow: {
    gap: theme.spacing[0.5],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: theme.spacing[2],
    marginTop: theme.spacing[2],
  },
  lastAction: { marginLeft: "auto" },
}));
