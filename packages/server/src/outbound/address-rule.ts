import ipaddr from "ipaddr.js";

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR("2000::/3");

export const PRIVATE_ADDRESS_MESSAGE =
  "This is a private network address. The server’s operator can allow it with OUTBOUND_ALLOW.";

export function isPublicAddress(address: string): boolean {
  // `process` unwraps an IPv4-mapped IPv6 address.
  const parsed = ipaddr.process(address);
  return (
    parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(GLOBAL_UNICAST_IPV6))
  );
}

/** An entry without a port allows every port of that host. */
export function isAllowListed(url: URL, allowedHosts: string[]): boolean {
  const port = url.port || (url.protocol === "https:" ? "443" : "80");
  return allowedHosts.includes(url.hostname) || allowedHosts.includes(`${url.hostname}:${port}`);
}

/** The half of the rule that needs no DNS. A name's addresses are checked when connecting. */
export function isForbiddenUrl(url: URL, allowedHosts: string[]): boolean {
  if (isAllowListed(url, allowedHosts)) return false;
  const host = url.hostname.replace(/^\[(.*)\]$/, "$1");
  return ipaddr.isValid(host) ? !isPublicAddress(host) : /(^|\.)localhost\.?$/.test(host);
}
