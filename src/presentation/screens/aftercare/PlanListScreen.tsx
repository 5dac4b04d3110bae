import { useMemo, type ReactNode } from 'react';
import { searchPlans } from '../../../domain/aftercare/searchPlans';
import { PlanRow } from '../../components/aftercare/PlanRow';
import { CardSegment } from '../../components/common/CardSegment';
import { EmptyState } from '../../components/common/EmptyState';
import { List } from '../../components/common/List';
import { NoResults } from '../../components/common/NoResults';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SearchToggle } from '../../components/common/SearchToggle';
import { usePlanGroups } from '../../hooks/usePlanGroups';
import { useSearch } from '../../hooks/useSearch';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const PlanListScreen = ({
  route,
}: ScreenProps<'PlanList'>): ReactNode => {
  const { groupName } = route.params;
  const plans = usePlanGroups()[groupName];
  const pieces = useAppState(state => state.data.pieces);
  const clients = useAppState(state => state.data.clients);
  const search = useSearch();
  const matches = useMemo(
    () => searchPlans({ plans, pieces, clients }, search.deferredQuery),
    [clients, pieces, plans, search.deferredQuery],
  );
  const { title, emptyTitle, emptyMessage } =
    aftercareMessages.groups[groupName];

  return (
    <Screen title={title} headerActions={<SearchToggle search={search} />}>
      {search.isOpen && (
        <SearchField
          label={aftercareMessages.searchPlans}
          value={search.query}
          onChange={search.setQuery}
          autoFocus
        />
      )}
      <List
        data={matches}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <PlanRow planId={item.id} />
          </CardSegment>
        )}
        ListEmptyComponent={
          plans.length > 0 ? (
            <NoResults
              query={search.deferredQuery}
              onClear={search.clearQuery}
            />
          ) : (
            <EmptyState
              illustration="fern"
              title={emptyTitle}
              message={emptyMessage}
            />
          )
        }
      />
    </Screen>
  );
};
