function getParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

export function isPermissionDenied(
  name: 'notifications' | 'alarms' | 'photos' | 'camera',
): boolean {
  return getParameter(name) === 'denied';
}

export function grantPermission(name: string): void {
  const url = new URL(location.href);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
}

export function isStorageFailing(): boolean {
  return getParameter('storage') === 'failing';
}
