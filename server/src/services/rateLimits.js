import {createHmac} from 'node:crypto';
import {RateLimiterRes} from 'rate-limiter-flexible';
import {Reason, ServiceError} from '../ServiceError.js';
import {deriveKey} from './secrets.js';

export function createRateLimits({config, repositories}) {
  const hmacKey = deriveKey(config.ENCRYPTION_KEY, 'rate limits');

  // Keys are IP addresses and typed logins, and a typed login is sometimes a password.
  const hashKey = key => createHmac('sha256', hmacKey).update(key).digest('base64url');

  function createRateLimit(options) {
    const limiter = repositories.rateLimits.createLimiter(options);
    return {
      async countRequest(key) {
        try {
          await limiter.consume(hashKey(key));
        } catch (rejection) {
          if (rejection instanceof RateLimiterRes) {
            throw new ServiceError(Reason.RATE_LIMITED, `Rate limit ${options.name} exceeded`, {
              retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
            });
          }
          throw rejection;
        }
      },

      async refundRequest(key) {
        await limiter.reward(hashKey(key));
      },
    };
  }

  // An office shares one IP address, so only the limits for one user are strict.
  return {
    signInByUser: createRateLimit({name: 'sign-in-by-user', requestCount: 10, windowSeconds: 900}),
    signInByAddress: createRateLimit({
      name: 'sign-in-by-address',
      requestCount: 300,
      windowSeconds: 900,
    }),
    pairingByAddress: createRateLimit({
      name: 'pairing-by-address',
      requestCount: 300,
      windowSeconds: 60,
    }),
    sendByUser: createRateLimit({name: 'send-by-user', requestCount: 120, windowSeconds: 60}),
  };
}
