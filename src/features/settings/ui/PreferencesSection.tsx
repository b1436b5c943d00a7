import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppearance} from '@/shared/theme/appearance';
import {RowGroup, Section} from '@/shared/ui/Section';

import {usePreference} from '../model/usePreference';
import {NavigationAppRow} from './NavigationAppRow';
import {SegmentedRow} from './SegmentedRow';

const UNITS = ['metric', 'imperial'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactElement {
  const {t} = useTranslation('settings');
  const [units, setUnits] = usePreference('units');
  const {appearance, setAppearance} = useAppearance();

  return (
    <Section title={t('preferences')}>
      <RowGroup>
        <NavigationAppRow />
        <SegmentedRow
          label={t('units.title')}
          options={UNITS.map(value => ({value, label: t(`units.${value}`)}))}
          value={units}
          onChange={setUnits}
        />
        <SegmentedRow
          label={t('appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`appearance.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
      </RowGroup>
    </Section>
  );
}
