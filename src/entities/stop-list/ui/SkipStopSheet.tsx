import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/ui/Chip';
import type {StopReference} from '@/shared/navigation/routes';
import {Sheet} from '@/shared/ui/Sheet';

import {formatStopAddress} from '../model/formatStop';
import {MAX_SKIP_REASON_LENGTH} from '../model/limits';
import {useStop} from '../model/useStop';
import {useStopListActions} from '../model/useStopListActions';
import {TextForm} from './TextForm';

const REASON_KEYS = [
  'nobodyHome',
  'noAccess',
  'wrongAddress',
  'refused',
] as const;

interface SkipStopSheetProps {
  /** Null closes the sheet. */
  reference: StopReference | null;
  onClose: () => void;
  onSkipped?: () => void;
}

export function SkipStopSheet({
  reference,
  onClose,
  onSkipped,
}: SkipStopSheetProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const {skipStop} = useStopListActions();
  const stop = useStop(reference)?.stop;
  const reasons = REASON_KEYS.map(key => t(`skip.reasons.${key}`));

  function submit(reason: string): void {
    if (reference && skipStop(reference, reason)) {
      onClose();
      onSkipped?.();
    }
  }

  return (
    <Sheet
      isForm
      isOpen={reference !== null}
      onClose={onClose}
      title={t('skip.title', {address: stop && formatStopAddress(stop).title})}>
      <TextForm
        label={t('skip.reason')}
        initialText=""
        maxLength={MAX_SKIP_REASON_LENGTH}
        submitLabel={t('skip.confirm')}
        onSubmit={submit}
        renderSuggestions={(text, setText) => (
          <View
            role="radiogroup"
            aria-label={t('skip.commonReasons')}
            className="flex-row flex-wrap gap-2">
            {reasons.map(reason => (
              <Chip
                key={reason}
                label={reason}
                isSelected={reason === text}
                onPress={() => setText(reason)}
              />
            ))}
          </View>
        )}
      />
    </Sheet>
  );
}
