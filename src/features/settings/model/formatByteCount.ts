import {i18n} from '@/shared/i18n/i18n';

const BYTES_PER_KILOBYTE = 1000;

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? i18n.t('settings:storage.kilobytes', {value: kilobytes})
    : i18n.t('settings:storage.megabytes', {
        value: Math.round(kilobytes / 100) / 10,
      });
}
