import type { ReactNode } from 'react';
import { backupMessages } from '../../i18n/backupMessages';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';
import { ScrollContent } from '../common/ScrollContent';

interface TaskProgressProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
}

export const TaskProgress = ({
  title,
  progress,
}: TaskProgressProps): ReactNode => (
  <ScrollContent>
    <EmptyState
      illustration="mandala"
      title={title}
      message={backupMessages.keepOpen}
    >
      <ProgressBar label={title} progress={progress} />
      <AppText aria-hidden variant="option" color="accent" align="center">
        {backupMessages.formatPercent(progress)}
      </AppText>
    </EmptyState>
  </ScrollContent>
);
