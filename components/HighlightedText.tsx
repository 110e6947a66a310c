import { Text } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { splitByMatches } from '@/lib/search/splitByMatches';

import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  query?: string;
}

export function HighlightedText({ text, query, ...props }: HighlightedTextProps) {
  const { tints } = useTheme();
  if (!query) return <AppText {...props}>{text}</AppText>;

  const matchStyle = { backgroundColor: tints.yellow.fill, color: tints.yellow.text };
  return (
    <AppText {...props}>
      {splitByMatches(text, query).map((segment, index) => (
        <Text key={index} style={segment.isMatch && matchStyle}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}
