import type { AppData } from '../../src/domain/entities/appData';

export function addSamplePlans(data: AppData): AppData {
  return data;
}
