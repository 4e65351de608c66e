import {useId, type ReactElement, type ReactNode} from 'react';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({
  title,
  children,
}: PanelSectionProps): ReactElement {
  const titleId = useId();
  return (
    <section className="panel-section" aria-labelledby={titleId}>
      <h2 id={titleId}>{title}</h2>
      {children}
    </section>
  );
}
