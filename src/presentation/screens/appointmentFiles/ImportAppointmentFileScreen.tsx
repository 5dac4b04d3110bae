import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { InvalidFileScreen } from './InvalidFileScreen';

export const ImportAppointmentFileScreen = ({
  route,
}: ScreenProps<'ImportAppointmentFile'>): ReactNode => {
  const { parseResult } = route.params;
  return 'file' in parseResult ? (
    <ImportPreviewScreen file={parseResult.file} />
  ) : (
    <InvalidFileScreen rejection={parseResult.rejection} />
  );
};
