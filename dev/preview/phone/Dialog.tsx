import type {ReactNode} from 'react';

interface DialogProps {
  title: string;
  variant: 'alert' | 'sheet' | 'screen';
  children: ReactNode;
}

export function Dialog({title, variant, children}: DialogProps) {
  return (
    <div className="system-backdrop">
      <section role="dialog" aria-label={title} className={`system-${variant}`}>
        <h1>{title}</h1>
        {children}
      </section>
    </div>
  );
}
