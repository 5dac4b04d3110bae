import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { MatchKind } from '../../../domain/appointmentFiles/previewImport';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { Banner } from '../common/Banner';

const APPEARANCES = {
  update: { icon: RefreshCw, tone: 'accent' },
  identical: { icon: CircleCheck, tone: 'accent' },
  alreadyImported: { icon: TriangleAlert, tone: 'accent' },
  older: { icon: TriangleAlert, tone: 'error' },
} as const;

interface MatchBannerProps {
  kind: MatchKind;
}

export const MatchBanner = ({ kind }: MatchBannerProps): ReactNode => (
  <Banner {...APPEARANCES[kind]} {...appointmentFileMessages.matches[kind]} />
);
