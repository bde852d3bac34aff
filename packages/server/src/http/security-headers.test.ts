import http from "node:http";
import express from "express";
import { afterAll, expect, test } from "vitest";
import { listenOnFreePort } from "../../../../dev/free-port.ts";
import { createSecurityHeaders } from "./security-headers.ts";

const app = express()
  .use(createSecurityHeaders({ publicUrl: "https://proofs.example.com" }))
  .use((_request, response) => response.send("page"));
const server = http.createServer(app);
const { headers } = await fetch(`http://127.0.0.1:${await listenOnFreePort(server)}/review/token`);
afterAll(() => void server.close());

test.each([
  ["referrer-policy", "no-referrer"],
  ["x-content-type-options", "nosniff"],
  ["x-frame-options", "SAMEORIGIN"],
  ["strict-transport-security", "max-age=31536000"],
  ["cross-origin-opener-policy", "same-origin"],
  ["x-robots-tag", "noindex"],
  ["x-powered-by", null],
])("%s is %s", (name, expected) => {
  expect(headers.get(name)).toBe(expected);
});

test("the content security policy allows no inline script and no other host", () => {
  expect(headers.get("content-security-policy").split(";")).toEqual([
    "default-src 'self'",
    "base-uri 'none'",
    "connect-src 'self' blob: data: https://proofs.example.com wss://proofs.example.com",
    "form-action 'self'",
    "frame-ancestors 'self'",
    "frame-src 'self' blob:",
    "img-src 'self' blob: data: https://proofs.example.com",
    "object-src 'none'",
    "style-src 'self' 'unsafe-inline'",
  ]);
});
