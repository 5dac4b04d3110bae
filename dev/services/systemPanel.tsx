import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

interface SystemPanel {
  title: string;
  content?: ReactNode;
  position?: 'top' | 'bottom';
  action?: { label: string; onClick: () => void };
}

/** Draws a stand-in for an interface of the operating system above the app. */
export function showSystemPanel({
  title,
  content,
  position = 'bottom',
  action,
}: SystemPanel): void {
  const container = document.createElement('div');
  document.getElementById('phone')?.append(container);
  const root = createRoot(container);

  const closePanel = (): void => {
    root.unmount();
    container.remove();
  };

  const handleAction = (): void => {
    closePanel();
    action?.onClick();
  };

  root.render(
    <section aria-label={title} className={`system-panel ${position}`}>
      <h2>{title}</h2>
      <div>{content}</div>
      {action && <button onClick={handleAction}>{action.label}</button>}
      <button onClick={closePanel}>Close</button>
    </section>,
  );
}
