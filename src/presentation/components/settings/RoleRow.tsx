import { useState, type ReactNode } from 'react';
import { ROLES, type Role } from '../../../domain/entities/settings';
import { useRunAction } from '../../hooks/useRunAction';
import { settingsMessages } from '../../i18n/settingsMessages';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions, useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { FieldMessage } from '../common/FieldMessage';
import { Sheet } from '../common/Sheet';
import { ROLE_ICONS, RoleCard } from './RoleCard';

export const RoleRow = (): ReactNode => {
  const currentRole = useAppState(state => state.data.settings.role);
  const { updateSettings } = useActions(createSettingsActions);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = async (role: Role): Promise<void> => {
    setIsOpen(false);
    await runAction(() => updateSettings({ role }));
  };

  return (
    <>
      <CardRow
        icon={ROLE_ICONS[currentRole]}
        title={settingsMessages.role}
        subtitle={settingsMessages.roles[currentRole].title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={settingsMessages.role} onClose={() => setIsOpen(false)}>
          {ROLES.map(role => (
            <RoleCard
              key={role}
              role={role}
              isSelected={role === currentRole}
              onSelect={() => handleSelect(role)}
            />
          ))}
          <FieldMessage text={settingsMessages.roleHint} />
        </Sheet>
      )}
    </>
  );
};
