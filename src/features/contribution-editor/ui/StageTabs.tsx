import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/ui/Text';

import {STAGES} from '../model/types';
import type {Editor} from '../model/useEditor';

const MAX_LABEL_FONT_SCALE = 1.2;

/** Shows the progress through the stages, and opens any of them. */
export function StageTabs({editor}: {editor: Editor}): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const currentIndex = STAGES.indexOf(editor.stage);

  return (
    <View
      role="tablist"
      className="flex-row gap-1.5 border-b border-border bg-card px-4">
      {STAGES.map((stage, index) => (
        <Pressable
          key={stage}
          role="tab"
          aria-selected={index === currentIndex}
          onPress={() => editor.openStage(stage)}
          className="min-h-[52px] flex-1 justify-center gap-1.5 pt-1 active:opacity-60">
          <View
            className={cn(
              'h-1.5 rounded-full',
              index <= currentIndex ? 'bg-brand-text' : 'bg-inset',
            )}
          />
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            className={cn(
              'text-center',
              index === currentIndex
                ? 'font-bold text-brand-text'
                : 'font-medium',
            )}>
            {t(`stages.${stage}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
