import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import type { DueStep } from '../../../domain/aftercare/planDays';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { IconButton } from '../common/IconButton';
import { ChecklistRow } from './ChecklistRow';

interface StepRowProps {
  planId: string;
  step: DueStep;
  isReadOnly?: boolean;
}

export const StepRow = ({
  planId,
  step,
  isReadOnly = false,
}: StepRowProps): ReactNode => {
  const navigation = useNavigation();
  const { setStepsDone } = usePlanCommands(planId);
  const { text, articleId, isDone } = step;
  const articleButton = (
    <IconButton
      icon={Info}
      label={aftercareMessages.formatAboutStep(text)}
      color="textSecondary"
      size={18}
      onPress={() => navigation.navigate('Article', { articleId })}
    />
  );

  return isReadOnly ? (
    <ChecklistRow text={text} icon={Minus} trailing={articleButton} />
  ) : (
    <ChecklistRow
      text={text}
      isChecked={isDone}
      trailing={articleButton}
      onPress={() => setStepsDone([step], !isDone)}
    />
  );
};
