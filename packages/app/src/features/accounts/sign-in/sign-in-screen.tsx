import type { ReactNode } from "react";
import { useUser } from "@/data/session-store";
import { CodeRequestForm } from "./code-request-form";
import { PasswordForm } from "./password-form";
import { SignedInRedirect } from "./signed-in-redirect";
import { useSignInParams } from "./use-sign-in-params";

export function SignInScreen(): ReactNode {
  const { intent } = useSignInParams();
  const user = useUser();
  if (user) return <SignedInRedirect />;
  return intent ? <CodeRequestForm intent={intent} /> : <PasswordForm />;
}
