import { hash } from "node:crypto";
import { ApiError } from "@cropmark/contract/http/errors";
import type pg from "pg";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";

export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
  /** Shown to the user who is refused. */
  message: string;
  /** `memory` counts per process and costs no query, for limits checked on every request. */
  store?: "database" | "memory";
}

export interface RateLimiter {
  /** Throws a 429 ApiError, and uses no points, when `key` has fewer than `points` left. */
  consume(limit: RateLimit, key: string, points?: number): Promise<void>;
  /**
   * Gives consumed points back. To limit only failures, consume before each attempt and refund
   * after a success, so that parallel attempts cannot exceed the limit.
   */
  refund(limit: RateLimit, key: string, points?: number): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const countersByName = new Map<string, RateLimiterAbstract>();

  function createCounter(limit: RateLimit): RateLimiterAbstract {
    const options = {
      keyPrefix: limit.name,
      points: limit.points,
      duration: limit.durationSeconds,
    };
    if (limit.store === "memory") return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
    });
  }

  function getCounter(limit: RateLimit): RateLimiterAbstract {
    const counter = countersByName.get(limit.name) ?? createCounter(limit);
    countersByName.set(limit.name, counter);
    return counter;
  }

  // Keys are hashed because they hold addresses, and can be longer than the key column.
  async function refund(limit: RateLimit, key: string, points = 1): Promise<void> {
    await getCounter(limit).reward(hash("sha256", key), points);
  }

  async function consume(limit: RateLimit, key: string, points = 1): Promise<void> {
    try {
      await getCounter(limit).consume(hash("sha256", key), points);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      await refund(limit, key, points);
      throw new ApiError({
        code: "rate_limited",
        message: limit.message,
        retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      });
    }
  }

  return { consume, refund };
}
