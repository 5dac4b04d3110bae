export function useShareCalendarFile(): (appointmentId: string) => void {
  return () => {};
}
