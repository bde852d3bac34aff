import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { type Account, requestCode, type Runtime, verifyCode } from "../../core/account.ts";
import { t } from "../../core/wording.ts";
import { Button, ErrorNotice, Heading, TextField } from "../controls.tsx";

interface SignInViewProps {
  runtime: Runtime;
  account: Account;
  /** Why the last session ended. */
  reason: Error | undefined;
  onSignedIn: () => void;
}

/** Uses a mailed code, which every account has. UXP cannot read a password field on macOS. */
export function SignInView({ runtime, account, reason, onSignedIn }: SignInViewProps): ReactNode {
  const [address, setAddress] = useState(account.serverUrl);
  const [email, setEmail] = useState(account.email);
  const [code, setCode] = useState("");
  const request = useMutation({ mutationFn: () => requestCode(runtime, { address, email }) });
  const verification = useMutation({
    mutationFn: () => verifyCode(runtime, code),
    onSuccess: onSignedIn,
  });
  const isCodeSent = request.isSuccess;
  const step = isCodeSent ? verification : request;

  function submitStep(): void {
    if (!step.isPending) step.mutate();
  }

  function restartSignIn(): void {
    request.reset();
    verification.reset();
    setCode("");
  }

  return (
    <div className="content">
      <Heading level={1}>{t("signIn.title")}</Heading>
      <div className="hint">
        {isCodeSent ? t("signIn.codeSent", { email }) : t("signIn.description")}
      </div>
      {isCodeSent ? (
        <TextField
          key="code"
          label={t("signIn.code")}
          value={code}
          onChange={setCode}
          onSubmit={submitStep}
        />
      ) : (
        <>
          <TextField
            label={t("signIn.address")}
            placeholder="proofs.example.com"
            value={address}
            onChange={setAddress}
          />
          <TextField
            label={t("signIn.email")}
            value={email}
            onChange={setEmail}
            onSubmit={submitStep}
          />
        </>
      )}
      <ErrorNotice error={request.isIdle ? reason : step.error} />
      <Button
        variant="primary"
        label={t(isCodeSent ? "signIn.submit" : "signIn.requestCode")}
        disabled={step.isPending}
        onPress={submitStep}
      />
      {isCodeSent && <Button variant="secondary" label={t("back")} onPress={restartSignIn} />}
    </div>
  );
}
