import { toEpochMs } from './timeZones';

export const isCodeExpired = (enrolment, now) =>
  toEpochMs(enrolment.codeExpiresAt) <= toEpochMs(now);
