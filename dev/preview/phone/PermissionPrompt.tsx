import type {Permission} from '@/shared/adapters/types';

import {Dialog} from './Dialog';

interface PermissionPromptProps {
  permission: Permission;
  onClose: (isAllowed: boolean) => void;
}

export function PermissionPrompt({permission, onClose}: PermissionPromptProps) {
  return (
    <Dialog title={`Allow Doorpath to use your ${permission}?`} variant="alert">
      <footer>
        <button onClick={() => onClose(false)}>Don’t allow</button>
        <button className="primary" onClick={() => onClose(true)}>
          Allow
        </button>
      </footer>
    </Dialog>
  );
}
