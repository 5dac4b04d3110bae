import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import {
  ARTICLES,
  PREPARATION_ARTICLE_ID,
  PREPARATION_ITEMS,
} from '../../../data/content/library';
import { getById } from '../../../domain/common/records';
import type { Appointment } from '../../../domain/entities/appointment';
import { useRunAction } from '../../hooks/useRunAction';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { createAftercareActions } from '../../store/aftercareActions';
import { useActions } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { ArticleRows } from './ArticleRows';
import { ChecklistRow } from './ChecklistRow';

interface PreparationRowProps {
  appointment: Appointment;
}

export const PreparationRow = ({
  appointment,
}: PreparationRowProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const { togglePreparationItem } = useActions(createAftercareActions);
  const runAction = useRunAction();
  const doneItems = PREPARATION_ITEMS.filter(item =>
    appointment.completedPreparationKeys?.includes(item.key),
  );
  const { preparation, formatDoneCount } = aftercareMessages;
  const handleClose = (): void => setIsOpen(false);

  return (
    <>
      <CardRow
        icon={ListChecks}
        title={preparation.formatSummary(
          formatDoneCount(doneItems.length, PREPARATION_ITEMS.length),
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={preparation.title} onClose={handleClose}>
          <RowGroup>
            {PREPARATION_ITEMS.map(item => (
              <ChecklistRow
                key={item.key}
                text={item.text}
                isChecked={doneItems.includes(item)}
                onPress={() =>
                  runAction(() =>
                    togglePreparationItem(appointment.id, item.key),
                  )
                }
              />
            ))}
          </RowGroup>
          <ArticleRows
            articles={[getById(ARTICLES, PREPARATION_ARTICLE_ID)]}
            onOpen={handleClose}
          />
        </Sheet>
      )}
    </>
  );
};
