import { Lexer, type MarkedToken, type Token } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

function TokenList({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <TokenView key={index} token={token as MarkedToken} />);
}

function TokenView({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'space':
      return null;
    case 'heading':
      return (
        <Text role="heading" variant="cardTitle" style={styles.heading}>
          <TokenList tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'strong':
      return (
        <Text weight={token.type === 'strong' ? '700' : undefined}>
          <TokenList tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return token.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <View style={styles.bullet} />
          <Text style={styles.listText}>
            <TokenList tokens={item.tokens} />
          </Text>
        </View>
      ));
    case 'text':
      return token.tokens ? <TokenList tokens={token.tokens} /> : token.text;
    default:
      return <Text>{token.raw}</Text>;
  }
}

/** Renders the Markdown that the bundled texts use: headings, paragraphs, bullet lists and bold. */
export function MarkdownText({ markdown }: { markdown: string }): ReactNode {
  const styles = useStyles();
  const tokens = useMemo(() => Lexer.lex(markdown), [markdown]);
  return (
    <View style={styles.blocks}>
      <TokenList tokens={tokens} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: SPACING.sm },
  heading: { marginTop: SPACING.sm },
  listItem: { flexDirection: 'row', gap: 10 },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  listText: { flex: 1 },
}));
