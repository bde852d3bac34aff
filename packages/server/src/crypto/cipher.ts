import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
  timingSafeEqual,
} from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts and signs with keys derived from APP_SECRET. */
export interface Cipher {
  encrypt(plaintext: string): string;
  decrypt(ciphertext: string): string;
  /** `purpose` keeps a signature made for one use from being valid for another. */
  sign(purpose: string, message: string): string;
  verify(signed: { purpose: string; message: string; signature: string }): boolean;
}

function deriveKey(appSecret: string, usage: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync("sha256", appSecret, "cropmark", usage, 32)));
}

export function isEqualInConstantTime(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

export function createCipher(appSecret: string): Cipher {
  const encryptionKey = deriveKey(appSecret, "encryption");
  const signingKey = deriveKey(appSecret, "signing");

  function encrypt(plaintext: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
    const parts = [iv, cipher.update(plaintext, "utf8"), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString("base64url");
  }

  function decrypt(ciphertext: string): string {
    const bytes = Buffer.from(ciphertext, "base64url");
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(parts).toString();
  }

  function sign(purpose: string, message: string): string {
    return createHmac("sha256", signingKey).update(`${purpose}\n${message}`).digest("base64url");
  }

  return {
    encrypt,
    decrypt,
    sign,
    verify: ({ purpose, message, signature }) =>
      isEqualInConstantTime(signature, sign(purpose, message)),
  };
}
