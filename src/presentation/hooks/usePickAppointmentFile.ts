export function usePickAppointmentFile(): () => void {
  return () => {};
}
