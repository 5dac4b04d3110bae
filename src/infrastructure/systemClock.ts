import type { Clock } from '../domain/services/device';

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
};
