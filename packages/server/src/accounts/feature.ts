import { type Feature, handleJob } from "../feature.ts";
import { handleExchange, handleRead, handleWrite } from "../http/handlers.ts";
import { sendQueuedSms, sendSmsJob } from "../sms/queue-sms.ts";
import { deleteAvatar, deleteAvatarJob, sendAvatar, setAvatar, uploadAvatar } from "./avatars.ts";
import { requestSignInCode, verifySignInCode } from "./code-sign-in.ts";
import { deleteAccount } from "./delete-account.ts";
import { deleteExpiredCredentials, deleteExpiredCredentialsJob } from "./expired-credentials.ts";
import { changePassword, logIn } from "./passwords.ts";
import { confirmPhone, requestPhoneCode } from "./phone.ts";
import { getProfile, updateUser } from "./profile.ts";
import { logOut, refreshSession } from "./sessions.ts";

export const accountsFeature: Feature = {
  routes: [
    handleRead("getSignInOptions", async ({ settings, smsSender }) => ({
      smsEnabled: smsSender !== undefined,
      signUp: settings.signUp,
      hasPhoneApp: Boolean(settings.phoneApp.iosAppId || settings.phoneApp.androidAppId),
      publicUrl: settings.publicUrl,
    })),
    handleWrite("requestSignInCode", requestSignInCode),
    handleWrite("verifySignInCode", (write, { body }) => verifySignInCode(write, body)),
    handleExchange("logIn", logIn),
    handleWrite("refreshSession", (write, { body }) => refreshSession(write, body.refreshToken)),
    handleWrite("logOut", (write, { body }) => logOut(write, body.refreshToken)),
    handleRead("getProfile", (services, { caller }) => getProfile(services, caller.id)),
    handleWrite("updateProfile", (write, { caller, body }) => updateUser(write, caller.id, body)),
    handleWrite("deleteAccount", (write, { caller }) => deleteAccount(write, caller.id)),
    handleExchange("changePassword", changePassword),
    handleWrite("requestPhoneCode", requestPhoneCode),
    handleWrite("confirmPhone", confirmPhone),
    handleWrite("removePhone", (write, { caller }) =>
      updateUser(write, caller.id, { phoneNumber: null }),
    ),
    handleExchange("uploadAvatar", uploadAvatar),
    handleWrite("removeAvatar", (write, { caller }) => setAvatar(write, caller.id, null)),
    handleExchange("getAvatar", sendAvatar),
  ],
  jobs: [
    handleJob(deleteAvatarJob, deleteAvatar),
    handleJob(sendSmsJob, sendQueuedSms),
    handleJob(deleteExpiredCredentialsJob, deleteExpiredCredentials, { cron: "17 * * * *" }),
  ],
};
