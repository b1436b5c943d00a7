import type {ReactElement} from 'react';
import {create} from 'zustand';

export const useSystemDialog = create<{dialog: ReactElement | null}>(() => ({
  dialog: null,
}));

let previousResult: Promise<unknown> = Promise.resolve();

/** Resolves with the value passed to `close`. Dialogs appear one at a time. */
export function showSystemDialog<Result>(
  renderDialog: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const result = previousResult.then(async () => {
    const value = await new Promise<Result>(resolve =>
      useSystemDialog.setState({dialog: renderDialog(resolve)}),
    );
    useSystemDialog.setState({dialog: null});
    return value;
  });
  previousResult = result;
  return result;
}
