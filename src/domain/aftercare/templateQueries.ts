import type {
  AftercareTemplate,
  CareStep,
  DaySpan,
  HealingStage,
} from '../entities/aftercareContent';

function includesDay({ dayFrom, dayTo }: DaySpan, dayIndex: number): boolean {
  return dayIndex >= dayFrom && dayIndex <= dayTo;
}

export function getLastDayIndex(template: AftercareTemplate): number {
  return Math.max(...template.steps.map(step => step.dayTo));
}

/** A film dressing is on from day 0, and comes off on day `dressingDayCount`. */
export function getDaySteps(
  template: AftercareTemplate,
  dayIndex: number,
  dressingDayCount: number = 0,
): CareStep[] {
  const steps = template.steps.filter(step => includesDay(step, dayIndex));
  return dayIndex < dressingDayCount
    ? [template.dressingStep, ...steps.filter(step => !step.needsUncoveredSkin)]
    : steps;
}

export function getStage(
  template: AftercareTemplate,
  dayIndex: number,
): HealingStage {
  const stage = template.stages.find(span => includesDay(span, dayIndex));
  if (!stage) {
    throw new Error(
      `Template ${template.id} has no stage for dayIndex ${dayIndex}`,
    );
  }
  return stage;
}

/** Returns each step with the days on which it is due, in the order of first occurrence. */
export function getStepSpans(
  template: AftercareTemplate,
  dressingDayCount?: number,
): (CareStep & DaySpan)[] {
  const spansByKey = new Map<string, CareStep & DaySpan>();
  for (let dayIndex = 0; dayIndex <= getLastDayIndex(template); dayIndex += 1) {
    for (const step of getDaySteps(template, dayIndex, dressingDayCount)) {
      const dayFrom = spansByKey.get(step.key)?.dayFrom ?? dayIndex;
      spansByKey.set(step.key, { ...step, dayFrom, dayTo: dayIndex });
    }
  }
  return [...spansByKey.values()];
}
