import { useState, type ReactNode } from 'react';
import { createId } from '../../../domain/common/createId';
import { findById } from '../../../domain/common/records';
import { EditorScreen } from '../../components/common/EditorScreen';
import { PieceFields } from '../../components/gallery/PieceFields';
import { PIECE_SCHEMA, getPieceValues } from '../../forms/pieceForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { galleryMessages } from '../../i18n/galleryMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions, useAppState } from '../../store/storeContext';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';

export const PieceEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'PieceEditor'>): ReactNode => {
  const { savePiece } = useActions(createGalleryActions);
  const isNew = route.params.pieceId === undefined;
  const [pieceId] = useState(() => route.params.pieceId ?? createId());
  const piece = useAppState(state => findById(state.data.pieces, pieceId));

  const form = useEditorForm({
    initialValues: getPieceValues(piece),
    schema: PIECE_SCHEMA,
    onSave: ({ images, ...draft }) => savePiece(pieceId, draft, images),
    onSaved: isNew
      ? () => navigation.replace('PieceDetail', { pieceId })
      : undefined,
  });

  const { createTitle, editTitle } = galleryMessages.editor;
  if (!isNew && !piece) {
    return <MissingRecordScreen title={editTitle} />;
  }
  return (
    <EditorScreen title={isNew ? createTitle : editTitle} form={form}>
      <PieceFields form={form} isNew={isNew} />
    </EditorScreen>
  );
};
