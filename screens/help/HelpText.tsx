import RenderHtml from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/lib/design/metrics';
import { fontFamilies, textStyles } from '@/lib/design/typography';

const FONT_NAMES = Object.values(fontFamilies);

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
  li: { marginBottom: spacing.sm, paddingLeft: spacing.xs },
} as const;

export function HelpText({ html }: { html: string }) {
  const { colors } = useTheme();
  const source = useMemo(() => ({ html }), [html]);
  const baseStyle = useMemo(
    () => ({ ...textStyles.body, lineHeight: 24, color: colors.text }),
    [colors],
  );
  const { fontScale } = useWindowDimensions();
  const tagStyles = useMemo(() => {
    // The padding is the width of the markers, which grow with the text.
    const paddingLeft = spacing.gutter * fontScale;
    const listStyle = { marginTop: 0, marginBottom: spacing.xs, paddingLeft };
    return { ...TAG_STYLES, ul: listStyle, ol: listStyle };
  }, [fontScale]);
  return (
    <RenderHtml
      source={source}
      contentWidth={sizes.readableWidth}
      baseStyle={baseStyle}
      tagsStyles={tagStyles}
      systemFonts={FONT_NAMES}
    />
  );
}
