import type { ReactNode } from 'react';
import type { PlanPrefill } from '../../domain/aftercare/newPlanDraft';
import type { CalendarDate } from '../../domain/entities/time';
import { ArticleScreen } from '../screens/aftercare/ArticleScreen';
import { ArticleSearchScreen } from '../screens/aftercare/ArticleSearchScreen';
import { DayNoteScreen } from '../screens/aftercare/DayNoteScreen';
import { PlanDetailScreen } from '../screens/aftercare/PlanDetailScreen';
import { PlanEditorScreen } from '../screens/aftercare/PlanEditorScreen';
import { PlanListScreen } from '../screens/aftercare/PlanListScreen';
import { PlanMessageScreen } from '../screens/aftercare/PlanMessageScreen';
import { SourcesScreen } from '../screens/aftercare/SourcesScreen';
import { StartPlanScreen } from '../screens/aftercare/StartPlanScreen';
import { Stack, type ScreenOptions } from './stack';

export type AftercareRoutes = {
  /** `date` is the selected day; today by default. */
  PlanDetail: { planId: string; date?: CalendarDate };
  PlanList: { groupName: 'clientPlans' | 'pastPlans' };
  StartPlan: PlanPrefill;
  PlanEditor: { planId: string };
  DayNote: { planId: string; date: CalendarDate };
  PlanMessage: { planId: string };
  Article: { articleId: string };
  ArticleSearch: undefined;
  Sources: undefined;
};

export function renderAftercareScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
      <Stack.Screen name="PlanList" component={PlanListScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="ArticleSearch" component={ArticleSearchScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Group screenOptions={modal}>
        <Stack.Screen name="StartPlan" component={StartPlanScreen} />
        <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
        <Stack.Screen name="DayNote" component={DayNoteScreen} />
        <Stack.Screen name="PlanMessage" component={PlanMessageScreen} />
      </Stack.Group>
    </>
  );
}
