import {RateLimiterPostgres} from 'rate-limiter-flexible';

export function createRateLimitRepository(pool) {
  return {
    createLimiter({name, requestCount, windowSeconds}) {
      return new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: requestCount,
        duration: windowSeconds,
      });
    },
  };
}
