import type { ReactNode } from 'react';
import type { PieceValues } from '../../forms/pieceForm';
import type { EditorForm } from '../../hooks/useEditorForm';
import { galleryMessages } from '../../i18n/galleryMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState, useServices } from '../../store/storeContext';
import { ClientField } from '../clients/ClientField';
import { DateButton } from '../common/DateButton';
import { Field } from '../common/Field';
import { OptionChips } from '../common/OptionChips';
import { TextField } from '../common/TextField';
import { PlacementField } from '../ideas/PlacementField';
import { SuspendableEditor } from '../images/SuspendableEditor';
import { NewPhotosField } from './NewPhotosField';

const messages = galleryMessages.editor;

const HEALED_OPTIONS = [
  { value: false, label: galleryMessages.filters.healing },
  { value: true, label: galleryMessages.filters.healed },
];

interface PieceFieldsProps {
  form: EditorForm<PieceValues>;
  isNew: boolean;
}

export const PieceFields = ({ form, isNew }: PieceFieldsProps): ReactNode => {
  const { clock } = useServices();
  const isArtist = useAppState(selectIsArtist);
  const { values, bindField, setFields } = form;

  const handleStatusPress = (isHealed: boolean): void =>
    setFields({
      healedAt: isHealed ? values.healedAt ?? clock.getNow() : undefined,
    });

  return (
    <>
      <TextField
        label={messages.title}
        placeholder={messages.titlePlaceholder}
        autoFocus={isNew}
        {...bindField('title')}
      />
      {isNew && (
        <SuspendableEditor form={form} images={values.images}>
          <NewPhotosField {...bindField('images')} />
        </SuspendableEditor>
      )}
      {isArtist && <ClientField {...bindField('clientId')} />}
      <PlacementField {...bindField('placement')} />
      <Field label={messages.sessionDate} hint={messages.sessionDateHint}>
        <DateButton
          label={messages.sessionDate}
          value={values.sessionDate}
          hasYearButtons
          onChange={sessionDate => setFields({ sessionDate })}
          onClear={() => setFields({ sessionDate: undefined })}
        />
      </Field>
      <Field label={messages.status}>
        <OptionChips
          options={HEALED_OPTIONS}
          selectedValues={[values.healedAt !== undefined]}
          onPress={handleStatusPress}
        />
      </Field>
    </>
  );
};
