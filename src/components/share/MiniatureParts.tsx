import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '~/components/ui/AppText';

/** The mean width of a character of the PDF's body text, at the miniature's scale. */
const CHARACTER_WIDTH = 3.3;

export function MiniatureText({
  fontSize,
  ...textProps
}: AppTextProps & { fontSize: number }): ReactNode {
  return <AppText style={{ fontSize, lineHeight: 1.25 * fontSize }} {...textProps} />;
}

/** Gray bars in place of `text`, as long as its lines are in a column of `width`. */
export function TextLines({ text, width }: { text: string; width: number }): ReactNode {
  const textWidth = CHARACTER_WIDTH * text.length;
  return Array.from({ length: Math.ceil(textWidth / width) }, (_, lineIndex) => (
    <View
      key={lineIndex}
      className="my-[3px] h-[3.5px] min-w-3 rounded-full bg-textSecondary opacity-25"
      style={{ width: Math.min(width, textWidth - lineIndex * width) }}
    />
  ));
}

interface MiniatureSectionProps {
  title: string;
  className?: string;
  children: ReactNode;
}

export function MiniatureSection({ title, className, children }: MiniatureSectionProps): ReactNode {
  return (
    <View className={className}>
      <MiniatureText variant="label" color="accent" fontSize={9} className="mb-0.5">
        {title}
      </MiniatureText>
      {children}
    </View>
  );
}
