import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({title, footer, children}: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="label" className="px-1">
          {title}
        </Text>
      ) : null}
      {children}
      {footer ? (
        <Text variant="caption" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** A card of rows, with a divider between each two. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card className="overflow-hidden p-0">
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          className={index > 0 ? 'border-t border-border' : 'border-t-0'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
