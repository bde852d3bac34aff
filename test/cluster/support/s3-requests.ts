import { AwsClient } from "aws4fetch";

export const S3_CREDENTIALS = { accessKeyId: "test-access-key", secretAccessKey: "test-secret" };

const client = new AwsClient({ ...S3_CREDENTIALS, service: "s3", region: "us-east-1", retries: 0 });

/** Creates the bucket or the object at `url`. */
export async function putS3Resource(url: string, body?: string) {
  const response = await client.fetch(url, { method: "PUT", body });
  if (!response.ok) throw new Error(`PUT ${url} answered ${response.status}`);
  return response;
}
