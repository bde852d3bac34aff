import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/layout/section";
import { CodeBlock } from "../code-block";
import { getProvider } from "../providers";

/** Shows the secret that only the creating reply holds. */
export function NewSecret({ integration }: { integration: Integration }): ReactNode {
  const { t } = useTranslation();
  const provider = getProvider(integration);
  const secret = provider === "in" ? integration.webhookUrl : integration.secret;
  if (!secret || !(provider === "apiKey" || provider === "in" || provider === "out")) return null;
  const label = t(`integrations.newSecret.${provider}.label`);
  return (
    <Section title={label} description={t(`integrations.newSecret.${provider}.description`)}>
      <CodeBlock label={label} text={secret} />
    </Section>
  );
}
