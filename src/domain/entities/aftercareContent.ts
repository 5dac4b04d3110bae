import type { CalendarDate } from './time';

/** Day indexes relative to a plan's `startDate`. Both are inclusive. */
export interface DaySpan {
  dayFrom: number;
  dayTo: number;
}

export interface CareStep {
  key: string;
  text: string;
  articleId: string;
}

interface TemplateStep extends CareStep, DaySpan {
  /** The step is omitted while a film dressing is on. */
  needsUncoveredSkin?: boolean;
}

export interface HealingStage extends DaySpan {
  title: string;
  expectation: string;
  avoidItems: string[];
}

/** Stored plans refer to it by `id`, so a released template never changes. */
export interface AftercareTemplate {
  id: string;
  title: string;
  steps: TemplateStep[];
  /** Due on each day that a film dressing is on. */
  dressingStep: CareStep;
  stages: HealingStage[];
}

export interface ArticleSection {
  heading: string;
  text?: string;
  items?: string[];
  isUrgent?: boolean;
}

export interface Article {
  id: string;
  topic: string;
  title: string;
  /** The text before the first section. */
  body: string;
  sections: ArticleSection[];
  sourceName: string;
  sourceYear: number;
  /** The first is the lead source, which gives `sourceName` and `sourceYear`. */
  sourceIds: string[];
  /** When the text was last checked against its sources. */
  reviewedAt: CalendarDate;
}

export interface Source {
  id: string;
  /** `A`, `B` or `C`, as defined in docs/aftercare.md. */
  grade: string;
  organisation: string;
  title?: string;
  year?: number;
  /** Set only if it is on the publisher's own domain. */
  url?: string;
  qualification?: string;
}

export interface PreparationItem {
  key: string;
  text: string;
}
