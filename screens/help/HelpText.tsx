import RenderHtml from '@native-html/render';
import { useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/lib/design/metrics';
import { fontFamilies, textStyles } from '@/lib/design/typography';

const FONT_NAMES = Object.values(fontFamilies);
const LIST_STYLE = { marginTop: 0, marginBottom: spacing.xs, paddingLeft: spacing.gutter };

// Each weight is its own font file, so a bold weight on top of it would select a system font.
const TAG_STYLES = {
  h2: {
    ...textStyles.cardTitle,
    fontWeight: 'normal',
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  b: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  p: { marginTop: 0, marginBottom: spacing.md },
  ul: LIST_STYLE,
  ol: LIST_STYLE,
  li: { marginBottom: spacing.sm, paddingLeft: spacing.xs },
} as const;

export function HelpText({ html }: { html: string }) {
  const { colors } = useTheme();
  const source = useMemo(() => ({ html }), [html]);
  const baseStyle = useMemo(
    () => ({ ...textStyles.body, lineHeight: 24, color: colors.text }),
    [colors],
  );
  return (
    <RenderHtml
      source={source}
      contentWidth={sizes.readableWidth}
      baseStyle={baseStyle}
      tagsStyles={TAG_STYLES}
      systemFonts={FONT_NAMES}
    />
  );
}
