import type { ReactNode } from 'react';
import { IdeaDetailScreen } from '../screens/ideas/IdeaDetailScreen';
import { IdeaEditorScreen } from '../screens/ideas/IdeaEditorScreen';
import { IdeaPickerScreen } from '../screens/ideas/IdeaPickerScreen';
import { Stack, type ScreenOptions } from './stack';

export type IdeaRoutes = {
  IdeaDetail: { ideaId: string };
  IdeaEditor: { ideaId?: string };
  IdeaPicker: { selectedIdeaId?: string };
};

export function renderIdeaScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="IdeaDetail" component={IdeaDetailScreen} />
      <Stack.Screen
        name="IdeaEditor"
        component={IdeaEditorScreen}
        options={modal}
      />
      <Stack.Screen name="IdeaPicker" component={IdeaPickerScreen} />
    </>
  );
}
