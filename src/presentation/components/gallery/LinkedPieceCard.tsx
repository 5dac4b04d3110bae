import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { findById } from '../../../domain/common/records';
import { useAppState } from '../../store/storeContext';
import { Card } from '../common/Card';
import { PieceRow } from './PieceRow';

interface LinkedPieceCardProps {
  pieceId: string;
}

export const LinkedPieceCard = ({
  pieceId,
}: LinkedPieceCardProps): ReactNode => {
  const navigation = useNavigation();
  const piece = useAppState(state => findById(state.data.pieces, pieceId));
  if (!piece) {
    return null;
  }
  return (
    <Card hasPadding={false}>
      <PieceRow
        piece={piece}
        onPress={() => navigation.navigate('PieceDetail', { pieceId })}
      />
    </Card>
  );
};
