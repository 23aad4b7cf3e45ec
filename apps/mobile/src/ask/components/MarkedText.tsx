import type { ComponentProps, ReactElement } from 'react';

import type { TextRange } from '../../api/api.generated';
import { Text, useTheme } from '../../design';

interface MarkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  ranges: TextRange[];
  hasHighlight?: boolean;
}

/** Text whose `ranges` are semibold. */
export function MarkedText({
  text,
  ranges,
  hasHighlight = false,
  ...textProps
}: MarkedTextProps): ReactElement {
  const { colors } = useTheme();
  const markStyle = hasHighlight && { backgroundColor: colors.highlight };
  return (
    <Text {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} variant={textProps.variant} weight="semibold" style={markStyle}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
