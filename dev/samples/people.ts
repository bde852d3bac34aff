export const SAMPLE_PASSWORD = "cropmark-dev";

/** Fictional people, by their role in the sample workspace. */
export const SAMPLE_ACCOUNTS = {
  owner: { displayName: "Alex Moreau", email: "alex@example.com", password: SAMPLE_PASSWORD },
  admin: { displayName: "Priya Nair", email: "priya@example.com", password: SAMPLE_PASSWORD },
  member: { displayName: "Sam Okafor", email: "sam@example.com", password: SAMPLE_PASSWORD },
};
