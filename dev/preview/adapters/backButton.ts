import type {BackButton} from '@/shared/adapters/types';

let listeners: (() => void)[] = [];

export function pressBackButton(): void {
  listeners.at(-1)?.();
}

export const backButton: BackButton = {
  subscribe(listener) {
    listeners = [...listeners, listener];
    return () => {
      listeners = listeners.filter(otherListener => otherListener !== listener);
    };
  },
};

// Text inputs stop the event from bubbling, hence the capture phase.
window.addEventListener(
  'keydown',
  ({key}) => key === 'Escape' && pressBackButton(),
  {capture: true},
);
